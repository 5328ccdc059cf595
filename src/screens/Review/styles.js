import { borderWidths, createUseStyles, spacing } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  total: { alignItems: 'baseline' },
  folders: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
  folderText: { alignItems: 'baseline', paddingVertical: spacing.xs },
  section: { minHeight: 52, paddingVertical: spacing.xs },
  groupRow: {
    borderLeftWidth: borderWidths.regular,
    borderRightWidth: borderWidths.regular,
    borderColor: colors.border,
  },
  firstGroupRow: { borderTopWidth: borderWidths.regular },
  lastGroupRow: {
    borderBottomWidth: borderWidths.regular,
    marginBottom: spacing.md,
  },
  keptRow: { backgroundColor: colors.primarySubtle },
  file: { paddingHorizontal: 10, paddingVertical: spacing.sm },
}));
