import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Card, Column, Icon, Text } from '@/components/atoms';
import { MOTION_DURATION_MS } from '@/theme';
import { formatBytes } from '@/utils/format';
import { playSuccessHaptic } from '@/utils/haptics';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { styles } from './styles';

function describeOutcome(
  { items, counts, deletedBytes, isSettled },
  supportsTrash,
  t,
) {
  const size = formatBytes(deletedBytes);
  const warning = { fill: 'warningSubtle', icon: 'triangleAlert' };
  if (!isSettled) {
    return {
      ...warning,
      title: t('outcome.unsettledTitle'),
      message: t('outcome.unsettledMessage'),
    };
  }
  if (counts.deleted === items.length) {
    return {
      fill: 'primary',
      icon: 'sparkles',
      title: size,
      message: t(supportsTrash ? 'outcome.movedToTrash' : 'outcome.recovered'),
    };
  }
  if (counts.declined === items.length) {
    return {
      fill: 'surface',
      icon: 'shieldCheck',
      title: t('outcome.noneTitle'),
      message: t('outcome.declinedMessage'),
    };
  }
  if (counts.deleted === 0) {
    return {
      ...warning,
      title: t('outcome.noneTitle'),
      message: t('outcome.noneMessage'),
    };
  }
  return {
    ...warning,
    title: t('outcome.partialTitle', {
      deletedCount: counts.deleted,
      total: items.length,
    }),
    message: t(
      supportsTrash ? 'outcome.trashedSize' : 'outcome.recoveredSize',
      { size },
    ),
  };
}

function useStampAnimation(tilt) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = withTiming(1, {
      duration: MOTION_DURATION_MS,
      easing: Easing.in(Easing.quad),
    });
    // The delay lets the screen transition finish first.
    progress.set(withDelay(MOTION_DURATION_MS, timing));
  }, [progress]);
  return useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [1.08, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [-4, tilt])}deg` },
    ],
  }));
}

export function OutcomeCard({ outcome, supportsTrash }) {
  const { t } = useTranslation();
  const { fill, icon, title, message } = describeOutcome(
    outcome,
    supportsTrash,
    t,
  );
  const isSuccess = outcome.counts.deleted === outcome.items.length;
  const color = isSuccess ? 'ink' : 'text';
  const label = `${title}. ${message}`;
  const animation = useStampAnimation(isSuccess ? -1 : 0);
  useAnnouncement(label);
  useEffect(() => {
    if (isSuccess) playSuccessHaptic();
  }, [isSuccess]);

  return (
    <Animated.View style={animation}>
      <Card
        isHeavy
        fill={fill}
        accessible
        role="summary"
        aria-label={label}
        style={styles.card}
      >
        <Icon name={icon} size={32} color={color} />
        <Column gap="xs">
          <Text variant={isSuccess ? 'display' : 'headline'} color={color}>
            {title}
          </Text>
          <Text variant={isSuccess ? 'title' : 'body'} color={color}>
            {message}
          </Text>
        </Column>
      </Card>
    </Animated.View>
  );
}
