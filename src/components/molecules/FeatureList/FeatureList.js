import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Column, Icon, Row, Text } from '@/components/atoms';
import { useStyles } from './styles';

/** `iconsByKey` maps a translation key, which has a title and a message, to an icon. */
export function FeatureList({ iconsByKey, gap = 'lg' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap={gap}>
      {Object.entries(iconsByKey).map(([key, icon]) => (
        <Row key={key} gap="md" accessible style={styles.feature}>
          <View style={styles.tile}>
            <Icon name={icon} />
          </View>
          <Column isFlexible>
            <Text variant="bodyStrong">{t(`${key}.title`)}</Text>
            <Caption>{t(`${key}.message`)}</Caption>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
