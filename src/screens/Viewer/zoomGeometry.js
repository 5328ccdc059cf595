/**
 * A zoom is `{ scale, x, y }`: a scale about the pane's center, then an offset.
 * The functions are worklets, because gestures call them on the UI thread.
 */

export const NO_ZOOM = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

function clamp(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the content, but never uncovers an edge of the pane. */
export function panBy(zoom, change, paneSize) {
  'worklet';
  const maxX = ((zoom.scale - 1) * paneSize.width) / 2;
  const maxY = ((zoom.scale - 1) * paneSize.height) / 2;
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + change.x, -maxX, maxX),
    y: clamp(zoom.y + change.y, -maxY, maxY),
  };
}

/** Scales the content so that what is under `focalPoint` of the pane stays there. */
export function scaleAt(zoom, factor, focalPoint, paneSize) {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const scaleDelta = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x + paneSize.width / 2 - focalPoint.x) * scaleDelta,
    y: (zoom.y + paneSize.height / 2 - focalPoint.y) * scaleDelta,
  };
  return panBy({ scale, x: zoom.x, y: zoom.y }, change, paneSize);
}
