import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { CheckMark, Touchable } from '@/components/atoms';
import { MOTION_DURATION_MS } from '@/theme';
import { formatFolder } from '@/utils/format';
import { styles } from './styles';

function createShakeAnimation() {
  const moveTo = offset =>
    withTiming(offset, { duration: MOTION_DURATION_MS / 4 });
  return withSequence(moveTo(-6), moveTo(6), moveTo(-3), moveTo(0));
}

/**
 * Selects a group member for deletion, from the top right corner of its parent.
 * It shakes when `onToggle` returns false.
 */
export function MemberCheckbox({ member, onToggle }) {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const { asset, isSelected, lockingGroupId } = member;
  const isLocked = lockingGroupId !== null;
  const handlePress = () => {
    if (!onToggle(member)) offset.set(createShakeAnimation());
  };
  return (
    <Touchable
      role="checkbox"
      label={t('selection.checkbox', {
        name: asset.filename,
        folder: formatFolder(asset.folder),
      })}
      accessibilityHint={isLocked ? t('selection.refusal.locked') : undefined}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.checkbox}
    >
      <Animated.View style={shake}>
        <CheckMark tone="danger" isChecked={isSelected} isLocked={isLocked} />
      </Animated.View>
    </Touchable>
  );
}
