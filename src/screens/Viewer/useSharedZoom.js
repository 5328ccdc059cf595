import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/theme';
import { NO_ZOOM, panBy, scaleAt } from './zoomGeometry';

const DOUBLE_TAP_SCALE = 3;

/**
 * One zoom for panes that are stacked `paneStride` points apart. The gestures
 * are off until both arguments have been measured.
 */
export function useSharedZoom(paneSize, paneStride) {
  const zoom = useSharedValue(NO_ZOOM);
  const isMeasured = Boolean(paneSize && paneStride);

  const pinch = Gesture.Pinch()
    .enabled(isMeasured)
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(
        scaleAt(
          zoom.get(),
          scaleChange,
          { x: focalX, y: focalY % paneStride },
          paneSize,
        ),
      );
    });
  const pan = Gesture.Pan()
    .enabled(isMeasured)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panBy(zoom.get(), { x: changeX, y: changeY }, paneSize));
    });
  const doubleTap = Gesture.Tap()
    .enabled(isMeasured)
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const target =
        zoom.get().scale > 1
          ? NO_ZOOM
          : scaleAt(
              NO_ZOOM,
              DOUBLE_TAP_SCALE,
              { x, y: y % paneStride },
              paneSize,
            );
      zoom.set(withTiming(target, { duration: MOTION_DURATION_MS }));
    });

  return {
    zoom,
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
  };
}
