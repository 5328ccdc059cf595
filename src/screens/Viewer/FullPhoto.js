import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { Caption, Column, Icon, Photo, Text } from '@/components/atoms';
import { useStyles } from './styles';

/** Returns the largest size with the photo's proportions that fits in `bounds`. */
function getFittedSize({ width, height }, bounds) {
  return width > 0 && height > 0
    ? fitContainer(width / height, bounds)
    : bounds;
}

export function FullPhoto({ asset, bounds }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const placeholder = (
    <Column gap="sm" style={styles.placeholder}>
      <Icon name="imageOff" size={40} color="textMuted" />
      <Text variant="title" isCentered>
        {t('common.photoUnavailable')}
      </Text>
      <Caption isCentered>{t('common.photoUnavailableHint')}</Caption>
    </Column>
  );
  return (
    <View testID="full-photo" style={getFittedSize(asset, bounds)}>
      <Photo
        uri={asset.uri}
        contentFit="contain"
        isOutlined={false}
        isZoomable
        placeholder={placeholder}
        style={styles.fill}
      />
    </View>
  );
}
