import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Caption, Column, Text, Touchable } from '@/components/atoms';
import { MOTION_DURATION_MS } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';
import { THUMB_TRAVEL, useStyles } from './styles';

export function SwitchRow({ title, subtitle, isOn, onChange }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  const toggleSwitch = () => {
    playSelectionHaptic();
    onChange(!isOn);
  };
  return (
    <Touchable
      role="switch"
      label={title}
      aria-checked={isOn}
      onPress={toggleSwitch}
      style={styles.row}
    >
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Caption>{subtitle}</Caption>
      </Column>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}
