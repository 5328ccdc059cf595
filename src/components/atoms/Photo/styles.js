import { StyleSheet } from 'react-native';
import { createUseStyles, getOutline } from '@/theme';

export const useStyles = createUseStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  outlined: { ...getOutline(colors), backgroundColor: colors.surface },
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  faded: { opacity: 0.7 },
  // expo-image decodes at the layout size. Twice the size, drawn at half scale,
  // stays sharp under zoom without decoding a 50-megapixel file whole.
  oversampled: {
    top: '-50%',
    right: '-50%',
    bottom: '-50%',
    left: '-50%',
    transform: [{ scale: 0.5 }],
  },
}));
