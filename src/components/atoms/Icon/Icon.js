import { View } from 'react-native';
import { useTheme } from '@/theme';
import { ICONS } from './icons';

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 20, color = 'text', strokeWidth = 2.5 }) {
  const { colors } = useTheme();
  const LucideIcon = ICONS[name];
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
