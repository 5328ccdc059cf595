import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme';

export const styles = StyleSheet.create({
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
  },
});
