import { StyleSheet } from 'react-native';
import { borderWidths, createUseStyles, getOutline, getTilt } from '@/theme';

const centered = { alignItems: 'center', justifyContent: 'center' };

export const useStyles = createUseStyles(({ colors }) => ({
  box: {
    ...getOutline(colors),
    ...centered,
    width: 28,
    height: 28,
    backgroundColor: colors.background,
  },
  locked: { backgroundColor: colors.surface },
  checked: getTilt(4),
  fill: {
    ...StyleSheet.absoluteFill,
    ...centered,
    backgroundColor: colors.primary,
  },
  // The inner line separates the box from a red photo.
  dangerFill: {
    backgroundColor: colors.danger,
    borderWidth: borderWidths.regular,
    borderColor: colors.background,
  },
}));
