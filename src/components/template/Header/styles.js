import { borderWidths, contentColumn, createUseStyles, spacing } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  header: { borderBottomWidth: borderWidths.heavy, borderColor: colors.border },
  content: { ...contentColumn, minHeight: 54, padding: spacing.xs },
  titles: { flex: 1, paddingRight: spacing.md },
  titlesAtEdge: { paddingLeft: spacing.md },
}));
