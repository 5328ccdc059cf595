import { createUseStyles, getOutline, getTilt, spacing } from '@/theme';

export const useStyles = createUseStyles(({ colors, isLargeText }) => ({
  control: {
    ...getOutline(colors),
    flexDirection: isLargeText ? 'column' : 'row',
  },
  segment: {
    flex: isLargeText ? undefined : 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
  },
  activeFill: {
    ...getTilt(-1),
    position: 'absolute',
    top: -2,
    right: -2,
    bottom: -2,
    left: -2,
    backgroundColor: colors.text,
  },
  title: { flexShrink: 1 },
}));
