import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A shared value that runs from 0 to 1 repeatedly. Reduce Motion stops it. */
export function useAnimationLoop(durationMs) {
  const loop = useSharedValue(0);
  useEffect(() => {
    loop.set(
      withRepeat(
        withTiming(1, { duration: durationMs, easing: Easing.linear }),
        -1,
      ),
    );
  }, [loop, durationMs]);
  return loop;
}
