import { borderWidths, createUseStyles, getTilt, spacing } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  container: { maxWidth: '100%' },
  toast: {
    ...getTilt(-1),
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.text,
    borderWidth: borderWidths.regular,
    borderColor: colors.background,
  },
  toastWithActions: { paddingLeft: spacing.lg, paddingRight: 0 },
  message: { paddingVertical: spacing.md },
}));
