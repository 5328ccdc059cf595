import { View } from 'react-native';
import { getTilt, useTheme } from '@/theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './styles';

const TONES = {
  primary: { fill: 'primary', content: 'ink', outline: 'ink' },
  warning: { fill: 'warning', content: 'ink', outline: 'ink' },
  danger: { fill: 'danger', content: 'onDanger', outline: 'ink' },
  solid: { fill: 'text', content: 'background', outline: 'text' },
  outline: { fill: 'background', content: 'text', outline: 'border' },
};

export function Stamp({
  label,
  tone = 'solid',
  icon,
  tilt = 0,
  isLarge,
  style,
}) {
  const { colors } = useTheme();
  const { fill, content, outline } = TONES[tone];
  const toneStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[outline],
  };
  return (
    <View
      style={[
        styles.stamp,
        isLarge && styles.large,
        toneStyle,
        getTilt(tilt),
        style,
      ]}
    >
      {icon && <Icon name={icon} size={12} color={content} strokeWidth={3} />}
      <Text
        variant={isLarge ? 'stampLarge' : 'stamp'}
        color={content}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}
