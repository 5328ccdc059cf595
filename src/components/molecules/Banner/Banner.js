import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/atoms';
import { IconButton } from '../IconButton/IconButton';
import { TextButton } from '../TextButton/TextButton';
import { useStyles } from './styles';

/** `tone` is `neutral`, `warning` or `danger`. `action` is `{ title, onPress }`. */
export function Banner({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  onDismiss,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.banner, styles[tone]]}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} />
      </View>
      <View style={[styles.content, action && styles.contentAboveAction]}>
        {title && <Text variant="bodyStrong">{title}</Text>}
        {message && <Text variant={title ? 'caption' : 'body'}>{message}</Text>}
        {action && <TextButton {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="x"
          size={18}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
