import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme';

export const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  disabled: { opacity: 0.3 },
});
