import { Icon, Text, Touchable } from '@/components/atoms';
import { styles } from './styles';

/** A text-only action. It is underlined unless an icon marks it as a control. */
export function TextButton({
  title,
  label = title,
  onPress,
  variant = 'captionStrong',
  color,
  leadingIcon,
  trailingIcon,
  isDisabled,
  style,
}) {
  const isUnderlined = !leadingIcon && !trailingIcon;
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <Text
        variant={variant}
        color={color}
        style={[styles.title, isUnderlined && styles.underlined]}
      >
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}
