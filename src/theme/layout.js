export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const borderWidths = { divider: 1, regular: 2, heavy: 3 };

export const MIN_TOUCH_SIZE = 44;

export const SHADOW_OFFSET = 4;

export const MOTION_DURATION_MS = 200;

export const MAX_CONTENT_WIDTH = 640;

/** Centers a screen's content on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};

export function getTilt(degrees) {
  return { transform: [{ rotate: `${degrees}deg` }] };
}

export function getOutline(colors, borderWidth = borderWidths.regular) {
  return { borderWidth, borderColor: colors.border };
}

export function getHardShadow(color) {
  return { boxShadow: `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0px ${color}` };
}

/** A list row with a line below it. */
export function getDividedRow(colors) {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderBottomWidth: borderWidths.divider,
    borderColor: colors.divider,
  };
}
