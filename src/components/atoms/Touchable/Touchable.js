import { Pressable } from 'react-native';
import { styles } from './styles';

/** A control of at least the minimum touch height, which fades while pressed. */
export function Touchable({ role = 'button', label, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}
