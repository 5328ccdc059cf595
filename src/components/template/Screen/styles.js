import { borderWidths, contentColumn, createUseStyles, spacing } from '@/theme';

// Lets the last row of a list scroll clear of a toast.
const TOAST_CLEARANCE = 56;

export const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  body: { ...contentColumn, flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  listContent: { padding: spacing.lg },
  listEnd: { paddingTop: spacing.md, paddingBottom: TOAST_CLEARANCE },
  overlay: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    left: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  footer: {
    borderTopWidth: borderWidths.heavy,
    borderColor: colors.background,
  },
  footerWithBorder: { borderColor: colors.border },
  footerContent: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
}));
