import { borderWidths, createUseStyles, getOutline, spacing } from '@/theme';

function getPieSize({ isLargeText, isNarrow }) {
  if (isLargeText) return 190;
  return isNarrow ? 100 : 124;
}

export const useStyles = createUseStyles(theme => {
  const { colors } = theme;
  const pieSize = getPieSize(theme);
  return {
    pie: {
      width: pieSize,
      height: pieSize,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
    },
    pieRing: { position: 'absolute' },
    swatch: { ...getOutline(colors), width: 12, height: 12, marginRight: 2 },
    bar: {
      ...getOutline(colors),
      minWidth: 6,
      minHeight: 6,
      backgroundColor: colors.chartBar,
    },
    horizontalBar: { height: 16 },
    folder: { gap: spacing.xs, paddingVertical: spacing.xs },
    year: {
      ...getOutline(colors),
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    activeYear: { backgroundColor: colors.text },
    months: { flexDirection: 'row' },
    month: { flex: 1 },
    monthTrack: {
      height: 112,
      justifyContent: 'flex-end',
      paddingHorizontal: 3,
      paddingTop: 3,
      borderBottomWidth: borderWidths.regular,
      borderColor: colors.border,
    },
    activeMonth: { backgroundColor: colors.surface },
    activeMonthLabel: { backgroundColor: colors.text },
  };
});
