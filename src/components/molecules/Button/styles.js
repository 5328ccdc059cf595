import {
  borderWidths,
  createUseStyles,
  getHardShadow,
  getOutline,
  getTilt,
  MIN_TOUCH_SIZE,
  SHADOW_OFFSET,
  spacing,
} from '@/theme';

export const useStyles = createUseStyles(({ colors, isNarrow }) => ({
  button: {
    ...getOutline(colors, borderWidths.heavy),
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compact: { paddingHorizontal: spacing.md },
  compactSecondary: {
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: borderWidths.regular,
    gap: 6,
    paddingHorizontal: isNarrow ? 6 : spacing.md,
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.background },
  disabled: { backgroundColor: colors.surface, borderColor: colors.divider },
  raised: { ...getTilt(-1), ...getHardShadow(colors.border) },
  sunk: {
    transform: [
      { rotate: '-1deg' },
      { translateX: SHADOW_OFFSET },
      { translateY: SHADOW_OFFSET },
    ],
  },
  pressed: { backgroundColor: colors.divider },
  title: { flexShrink: 1 },
}));
