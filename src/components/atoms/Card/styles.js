import { borderWidths, createUseStyles, getOutline, spacing } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  card: { ...getOutline(colors), padding: spacing.lg },
  heavy: { borderWidth: borderWidths.heavy },
}));
