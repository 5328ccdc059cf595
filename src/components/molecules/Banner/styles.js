import { createUseStyles, spacing } from '@/theme';

export const useStyles = createUseStyles(({ colors, isLargeText }) => ({
  banner: { flexDirection: 'row', alignItems: 'flex-start' },
  neutral: { backgroundColor: colors.surface },
  warning: { backgroundColor: colors.warningSubtle },
  danger: { backgroundColor: colors.dangerSubtle },
  icon: { paddingLeft: spacing.md, paddingTop: isLargeText ? 22 : 13 },
  content: { flex: 1, padding: spacing.md, paddingLeft: spacing.sm },
  contentAboveAction: { paddingBottom: 0 },
  action: { justifyContent: 'flex-start' },
}));
