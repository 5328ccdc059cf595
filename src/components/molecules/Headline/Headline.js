import { View } from 'react-native';
import { Row, Text } from '@/components/atoms';
import { useStyles } from './styles';

/** A heading whose second word is on a green highlight. `end` is a second line. */
export function Headline({
  start,
  highlight,
  end,
  variant = 'headline',
  label = `${start} ${highlight} ${end}`,
}) {
  const styles = useStyles();
  return (
    <View accessible role="heading" aria-label={label}>
      <Row gap={end ? 'sm' : 'xs'} canWrap>
        <Text variant={variant}>{start}</Text>
        <View style={styles.highlight}>
          <Text variant={variant} color="ink">
            {highlight}
          </Text>
        </View>
      </Row>
      {end && <Text variant={variant}>{end}</Text>}
    </View>
  );
}
