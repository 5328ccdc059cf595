import { Dimensions } from 'react-native';
import { MAX_FONT_SCALES, typography } from '@/theme';

/**
 * Stands in for the system text size, which React Native Web lacks: it reports
 * `fontScale` and scales the generated CSS rule of each text style, which it
 * recognizes by its size.
 */
export function emulateTextScale(fontScale) {
  if (fontScale === 1) return;
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', () => Dimensions.get('window'));

  for (const { style } of document.getElementById('react-native-stylesheet')
    .sheet.cssRules) {
    for (const property of ['fontSize', 'lineHeight']) {
      const variant = Object.keys(typography).find(
        name => style?.[property] === `${typography[name][property]}px`,
      );
      if (variant) {
        const scale = Math.min(
          fontScale,
          MAX_FONT_SCALES[variant] ?? fontScale,
        );
        style[property] = `${typography[variant][property] * scale}px`;
      }
    }
  }
}
