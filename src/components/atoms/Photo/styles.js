import { StyleSheet } from 'react-native';
import { createUseStyles, getOutline } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  outlined: { ...getOutline(colors), backgroundColor: colors.surface },
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  faded: { opacity: 0.7 },
}));
