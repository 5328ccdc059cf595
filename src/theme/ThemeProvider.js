import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors } from './colors';

const LARGE_TEXT_SCALE = 1.3;
const NARROW_WIDTH = 375;
const SHORT_HEIGHT = 720;

/**
 * @typedef {object} Theme
 * @property {typeof lightColors} colors
 * @property {boolean} isDark
 * @property {boolean} isLargeText Side-by-side items must stack.
 * @property {boolean} isNarrow
 * @property {boolean} isShort
 */

const ThemeContext = createContext(null);

/** Follows the system's color scheme unless `scheme` is given. */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme();
  const { fontScale, width, height } = useWindowDimensions();
  const isDark = (scheme ?? systemScheme) === 'dark';
  const isLargeText = fontScale > LARGE_TEXT_SCALE;
  const isNarrow = width < NARROW_WIDTH;
  const isShort = height < SHORT_HEIGHT;
  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      isLargeText,
      isNarrow,
      isShort,
    }),
    [isDark, isLargeText, isNarrow, isShort],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** @returns {Theme} */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook for a style sheet that is built once for each theme.
 *
 * @param {(theme: Theme) => object} defineStyles
 */
export function createUseStyles(defineStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(defineStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
