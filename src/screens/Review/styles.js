import { borderWidths, createUseStyles, spacing } from '@/theme';

export const useStyles = createUseStyles(({ colors, isLargeText }) => ({
  total: { alignItems: 'baseline' },
  folders: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
  folderRow: isLargeText ? { gap: 0, paddingBottom: spacing.lg } : {},
  sectionTitle: { rowGap: spacing.xs },
  folderText: { alignItems: 'baseline', paddingVertical: spacing.xs },
  section: { minHeight: 52, paddingVertical: 6 },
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
