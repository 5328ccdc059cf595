import { createUseStyles, getOutline, spacing } from '@/theme';

export const THUMB_TRAVEL = 22;

export const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    ...getOutline(colors),
    width: 52,
    padding: 3,
    backgroundColor: colors.surface,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.ink },
}));
