import {
  createUseStyles,
  getDividedRow,
  getOutline,
  MIN_TOUCH_SIZE,
  spacing,
  typography,
} from '@/theme';

export const useStyles = createUseStyles(({ colors, isNarrow }) => ({
  reset: { marginRight: spacing.md },
  field: {
    ...getOutline(colors),
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: isNarrow ? spacing.sm : spacing.md,
  },
  focusedField: { backgroundColor: colors.surface },
  invalidField: { borderColor: colors.danger },
  input: {
    ...typography.bodyStrong,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
  },
  folderRow: getDividedRow(colors),
}));
