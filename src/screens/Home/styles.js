import { createUseStyles, getOutline, spacing } from '@/theme';

export const useStyles = createUseStyles(({ colors, isShort }) => ({
  previews: {
    display: isShort ? 'none' : 'flex',
    flexDirection: 'row',
    paddingVertical: spacing.xs,
  },
  preview: {
    ...getOutline(colors),
    width: '25%',
    aspectRatio: 1,
    padding: 3,
    backgroundColor: colors.paper,
  },
  previewPhoto: { flex: 1, backgroundColor: colors.surface },
}));
