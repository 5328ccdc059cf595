import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

export const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
