import { createUseStyles, getDividedRow, getOutline } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  figures: { alignItems: 'baseline' },
  phaseRow: getDividedRow(colors),
  phaseBox: {
    ...getOutline(colors),
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
  waitingPhaseBox: { borderColor: colors.divider },
}));
