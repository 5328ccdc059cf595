import { View } from 'react-native';
import { Row, Text } from '@/components/atoms';
import { useTheme } from '@/theme';
import { useStyles } from './styles';

export function LegendItem({ color, label, value }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row accessible gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="caption" isFlexible>
        {label}
      </Text>
      {value && <Text variant="captionStrong">{value}</Text>}
    </Row>
  );
}
