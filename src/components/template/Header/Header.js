import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Row, Text } from '@/components/atoms';
import { IconButton } from '@/components/molecules';
import { useStyles } from './styles';

/** `title` and `detail` are strings or elements; `children` are controls. */
export function Header({ title, detail, onBack, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Row gap="xs" style={styles.content}>
        {onBack && (
          <IconButton
            icon="arrowLeft"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        )}
        <Row
          canWrap
          isSpread
          style={[styles.titles, !onBack && !onClose && styles.titlesAtEdge]}
        >
          {typeof title === 'string' ? (
            <Text variant="title" role="heading">
              {title}
            </Text>
          ) : (
            title
          )}

          {typeof detail === 'string' ? <Caption>{detail}</Caption> : detail}
        </Row>
        {children}
      </Row>
    </View>
  );
}
