import { StyleSheet } from 'react-native';
import { borderWidths, createUseStyles, getHardShadow } from '@/theme';

export const useStyles = createUseStyles(({ colors, isDark }) => ({
  paper: {
    ...getHardShadow(isDark ? colors.divider : colors.ink),
    backgroundColor: colors.paper,
    borderWidth: borderWidths.heavy,
    borderColor: colors.ink,
  },
  picture: {
    borderWidth: borderWidths.regular,
    borderColor: colors.ink,
    overflow: 'hidden',
  },
  photo: StyleSheet.absoluteFill,
}));
