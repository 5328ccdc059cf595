import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimationLoop } from '@/utils/useAnimationLoop';
import { Icon } from '../Icon/Icon';

const ROTATION_DURATION_MS = 1400;

export function Spinner({ size, color }) {
  const loop = useAnimationLoop(ROTATION_DURATION_MS);
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${loop.get() * 360}deg` }],
  }));
  return (
    <Animated.View style={rotation}>
      <Icon name="loader" size={size} color={color} />
    </Animated.View>
  );
}
