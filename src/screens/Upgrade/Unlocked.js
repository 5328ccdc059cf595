import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/molecules';
import { Screen } from '@/components/template';
import { playSuccessHaptic } from '@/utils/haptics';
import { useAnnouncement } from '@/utils/useAnnouncement';

const CONTINUE_DELAY_MS = 3000;

/** Confirms the purchase, then continues to `destination`, or goes back without one. */
export function Unlocked({ header, destination }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('upgrade.unlockedTitle'));

  const openDestination = useCallback(
    () => (destination ? navigation.replace(destination) : navigation.goBack()),
    [navigation, destination],
  );

  useFocusEffect(
    useCallback(() => {
      playSuccessHaptic();
      const timer = setTimeout(openDestination, CONTINUE_DELAY_MS);
      return () => clearTimeout(timer);
    }, [openDestination]),
  );

  return (
    <Screen
      header={header}
      footer={{
        action: (
          <Button title={t('upgrade.continue')} onPress={openDestination} />
        ),
      }}
    >
      <EmptyState
        isFan
        stampLabel={t('upgrade.unlockedStamp')}
        title={t('upgrade.unlockedTitle')}
        message={t('upgrade.unlockedMessage')}
      />
    </Screen>
  );
}
