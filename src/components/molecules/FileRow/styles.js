import { createUseStyles, getDividedRow, spacing } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  divided: { ...getDividedRow(colors), paddingVertical: spacing.sm },
  thumbnail: { width: 48, height: 48 },
}));
