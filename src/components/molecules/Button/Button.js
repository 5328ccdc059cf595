import { Pressable } from 'react-native';
import { Icon, Spinner, Text } from '@/components/atoms';
import { useStyles } from './styles';

const CONTENT_COLORS = {
  primary: 'ink',
  danger: 'onDanger',
  secondary: 'text',
  disabled: 'textMuted',
};

/** `variant` is `primary`, `danger` or `secondary`. A busy button is disabled. */
export function Button({
  title,
  label = title,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled = false,
  isBusy = false,
  style,
}) {
  const styles = useStyles();
  const appearance = isDisabled || isBusy ? 'disabled' : variant;
  const isRaised = appearance === 'primary' || appearance === 'danger';
  const color = CONTENT_COLORS[appearance];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={appearance === 'disabled'}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact &&
          (variant === 'secondary' ? styles.compactSecondary : styles.compact),
        styles[appearance],
        isRaised && (pressed ? styles.sunk : styles.raised),
        !isRaised && pressed && styles.pressed,
        style,
      ]}
    >
      {isBusy && <Spinner size={18} color={color} />}
      {!isBusy && icon && (
        <Icon name={icon} size={isCompact ? 16 : 18} color={color} />
      )}
      <Text
        variant={isCompact ? 'buttonCompact' : 'button'}
        color={color}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
    </Pressable>
  );
}
