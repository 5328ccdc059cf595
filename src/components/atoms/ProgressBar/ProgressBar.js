import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, useTheme } from '@/theme';
import { useAnimationLoop } from '@/utils/useAnimationLoop';
import { BAR_HEIGHT, useStyles } from './styles';

const HATCH_PITCH = 12;
const HATCH_WIDTH = MAX_CONTENT_WIDTH + 2 * HATCH_PITCH;
const HATCH_PATH = Array.from(
  { length: HATCH_WIDTH / HATCH_PITCH },
  (_, index) =>
    `M${index * HATCH_PITCH - BAR_HEIGHT} ${BAR_HEIGHT}l${BAR_HEIGHT} ${-BAR_HEIGHT}`,
).join('');

/** `percent` is null while the total is unknown. */
export function ProgressBar({ percent, label }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const loop = useAnimationLoop(2 * MOTION_DURATION_MS);
  const hatchOffset = useAnimatedStyle(() => ({
    transform: [{ translateX: (loop.get() - 1) * HATCH_PITCH }],
  }));
  const isKnown = percent !== null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? undefined}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          isKnown && [styles.knownFill, { width: `${percent}%` }],
        ]}
      >
        <Animated.View style={hatchOffset}>
          <Svg width={HATCH_WIDTH} height={BAR_HEIGHT}>
            <Path
              d={HATCH_PATH}
              stroke={isKnown ? colors.ink : colors.textMuted}
              strokeWidth={2}
              strokeLinecap="square"
            />
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}
