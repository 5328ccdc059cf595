import { StyleSheet } from 'react-native';
import { borderWidths, spacing } from '@/theme';

export const styles = StyleSheet.create({
  stamp: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderWidth: borderWidths.regular,
    paddingHorizontal: 7,
    paddingVertical: 2,
    pointerEvents: 'none',
  },
  large: { paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
