import { borderWidths, createUseStyles, getOutline } from '@/theme';

export const BAR_HEIGHT = 18;

export const useStyles = createUseStyles(({ colors }) => ({
  track: getOutline(colors),
  fill: {
    height: BAR_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  knownFill: {
    backgroundColor: colors.primary,
    borderRightWidth: borderWidths.regular,
    borderColor: colors.border,
  },
}));
