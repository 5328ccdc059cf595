import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Stamp } from '@/components/atoms';
import { MOTION_DURATION_MS, useTheme } from '@/theme';
import { Print } from '../Print/Print';
import { styles } from './styles';

const PICTURE_SIZES = { regular: 146, compact: 104 };

/** `direction` is −1 for the left print and 1 for the right one. */
function SidePrint({ direction, pictureSize, uri }) {
  const spread = useSharedValue(1);
  useEffect(() => {
    if (!uri) return;
    const timing = { duration: MOTION_DURATION_MS };
    spread.set(withSequence(withTiming(0.4, timing), withTiming(1, timing)));
  }, [spread, uri]);
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: direction * spread.get() * pictureSize * 0.56 },
      { translateY: pictureSize * 0.08 },
      { rotate: `${direction * spread.get() * 10}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.sidePrint, position]}>
      <Print pictureSize={pictureSize * 0.8} uri={uri} isMuted />
    </Animated.View>
  );
}

/**
 * One print, or a fan of three, with an optional stamp. With `uris`, the fan
 * shows those photos and shuffles when they change.
 */
export function Illustration({
  isFan,
  isMuted,
  isCompact,
  stampLabel,
  stampTone = 'primary',
  uris = [],
}) {
  const { isNarrow, isShort, isLargeText } = useTheme();
  // A screen that needs the compact size has no room at all on a short phone.
  if (isCompact && isShort) return null;
  const pictureSize =
    isCompact || isNarrow || isShort || isLargeText
      ? PICTURE_SIZES.compact
      : PICTURE_SIZES.regular;
  return (
    <View aria-hidden style={styles.illustration}>
      {isFan && (
        <SidePrint direction={-1} pictureSize={pictureSize} uri={uris[1]} />
      )}
      {isFan && (
        <SidePrint direction={1} pictureSize={pictureSize} uri={uris[2]} />
      )}
      <View style={styles.frontPrint}>
        <Print pictureSize={pictureSize} uri={uris[0]} isMuted={isMuted} />
        {stampLabel && (
          <Stamp
            label={stampLabel}
            tone={stampTone}
            tilt={-7}
            isLarge
            style={styles.stamp}
          />
        )}
      </View>
    </View>
  );
}
