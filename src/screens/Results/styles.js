import { StyleSheet } from 'react-native';
import { createUseStyles, getOutline, spacing } from '@/theme';

// Two wide tiles are as tall as three square ones.
const WIDE_ASPECT_RATIO = 1.54;

export const useStyles = createUseStyles(({ colors, isLargeText }) => ({
  card: { paddingBottom: isLargeText ? spacing.xl : spacing.sm },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  cardTitle: { alignItems: 'baseline' },
  tiles: { alignItems: 'stretch' },
  photo: { aspectRatio: isLargeText ? WIDE_ASPECT_RATIO : 1 },
  widePhoto: { aspectRatio: WIDE_ASPECT_RATIO },
  overflowScrim: {
    ...StyleSheet.absoluteFill,
    ...getOutline(colors),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
