import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Icon, Row, Text } from '@/components/atoms';
import { MOTION_DURATION_MS } from '@/theme';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { IconButton } from '../IconButton/IconButton';
import { TextButton } from '../TextButton/TextButton';
import { useStyles } from './styles';

export function Toast({ message, onUndo, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={styles.container}
    >
      <Row style={[styles.toast, onUndo && styles.toastWithActions]}>
        {!onUndo && <Icon name="shieldCheck" size={18} color="background" />}
        <Text
          role="alert"
          variant="bodyStrong"
          color="background"
          isFlexible
          style={styles.message}
        >
          {message}
        </Text>
        {onUndo && (
          <Row gap="xs">
            <TextButton
              title={t('common.undo')}
              variant="bodyStrong"
              color="background"
              onPress={onUndo}
            />
            <IconButton
              icon="x"
              size={18}
              color="background"
              label={t('common.dismiss')}
              onPress={onDismiss}
            />
          </Row>
        )}
      </Row>
    </Animated.View>
  );
}
