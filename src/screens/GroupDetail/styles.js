import { createUseStyles, spacing } from '@/theme';

export const useStyles = createUseStyles(
  ({ colors, isLargeText, isNarrow }) => ({
    previewPhoto: { aspectRatio: 1.7 },
    previewStamp: {
      position: 'absolute',
      left: -2,
      bottom: spacing.md,
      maxWidth: '100%',
    },
    details: { gap: 2 },
    fields: { rowGap: 2 },
    lockLink: { justifyContent: 'flex-start' },
    identicalCard: { marginTop: spacing.md, padding: 10 },
    identicalContent: { alignItems: isLargeText ? 'stretch' : 'flex-start' },
    identicalPhoto: {
      width: isNarrow && !isLargeText ? 84 : 104,
      height: 104,
    },
    // Keeps the name clear of the checkbox.
    identicalName: { marginRight: isLargeText ? 0 : spacing.xxl },
    memberRow: { alignItems: 'stretch' },
    similarMember: {
      paddingTop: isLargeText ? spacing.md : 0,
      paddingBottom: spacing.md,
    },
    differingField: {
      maxWidth: '100%',
      paddingHorizontal: 3,
      backgroundColor: colors.warningSubtle,
    },
  }),
);
