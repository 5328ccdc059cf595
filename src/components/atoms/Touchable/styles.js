import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme';

export const styles = StyleSheet.create({
  touchable: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
