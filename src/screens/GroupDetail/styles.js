import { createUseStyles, spacing } from '@/theme';

export const useStyles = createUseStyles(
  ({ colors, isLargeText, isNarrow }) => {
    const columnGap = isLargeText ? 0 : spacing.xs;
    return {
      previewPhoto: { aspectRatio: 1.7 },
      previewStamp: {
        position: 'absolute',
        left: -2,
        bottom: spacing.md,
        maxWidth: '100%',
      },
      details: { gap: 2 },
      lockLink: { justifyContent: 'flex-start' },
      identicalCard: { marginTop: spacing.md, padding: 10 },
      identicalContent: { alignItems: 'flex-start' },
      identicalPhoto: {
        width: isNarrow && !isLargeText ? 84 : 104,
        height: 104,
      },
      // Keeps the name clear of the checkbox.
      identicalName: { marginRight: isLargeText ? 0 : spacing.xxl },
      leftCell: { paddingRight: columnGap, paddingBottom: spacing.lg },
      rightCell: { paddingLeft: columnGap, paddingBottom: spacing.lg },
      similarPhoto: { aspectRatio: 4 / 3 },
      differingField: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: 3,
        backgroundColor: colors.warningSubtle,
      },
    };
  },
);
