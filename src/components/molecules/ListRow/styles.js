import { createUseStyles, getDividedRow } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  row: getDividedRow(colors),
}));
