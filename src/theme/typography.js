// Each face is its own family. No style sets `fontWeight`, which would make
// Android fall back to the system font.
const BLACK = 'Bitter-Black';
const REGULAR = 'Archivo-Regular';
const BOLD = 'Archivo-Bold';

function defineText(fontFamily, fontSize, lineHeight) {
  return { fontFamily, fontSize, lineHeight };
}

function defineCapitals(fontFamily, fontSize, lineHeight, letterSpacing) {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing,
    textTransform: 'uppercase',
  };
}

export const typography = {
  display: defineText(BLACK, 56, 62),
  headline: defineCapitals(BLACK, 32, 38, 0.5),
  headlineCompact: defineCapitals(BLACK, 26, 31, 0.5),
  title: defineCapitals(BLACK, 19, 24, 1),
  button: defineCapitals(BLACK, 16, 20, 1.5),
  buttonCompact: defineCapitals(BLACK, 13.5, 17, 0.75),
  metric: defineText(BLACK, 22, 26),
  metricCompact: defineText(BLACK, 18, 22),
  body: defineText(REGULAR, 15, 21),
  bodyStrong: defineText(BOLD, 15, 21),
  caption: defineText(REGULAR, 13, 18),
  captionStrong: defineText(BOLD, 13, 18),
  label: defineCapitals(BOLD, 12, 16, 1),
  stamp: defineCapitals(BOLD, 11, 14, 1),
  stampLarge: defineCapitals(BLACK, 17, 23, 1),
  // For cells of a fixed width: calendar days and chart axes.
  cell: defineText(BOLD, 14, 19),
};

/** Variants that stop growing with the system text size, and where. */
export const MAX_FONT_SCALES = {
  display: 1.15,
  headline: 1.2,
  headlineCompact: 1.2,
  title: 1.4,
  button: 1.5,
  buttonCompact: 1.7,
  stamp: 1.5,
  stampLarge: 1,
  cell: 1.4,
};
