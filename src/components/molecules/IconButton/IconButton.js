import { Icon, Touchable } from '@/components/atoms';
import { styles } from './styles';

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled,
  style,
}) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
