import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, TextButton } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useAccessAction } from '../common/useAccessAction';
import { useFreeScanNote } from '../common/useFreeScanNote';

export const FailedScan = observer(function FailedScan({ reason, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission, purchase, scan } = useStores();
  const accessAction = useAccessAction();
  const appendFreeScanNote = useFreeScanNote();
  const title = t(`scanFailure.${reason}.title`);
  useAnnouncement(title);

  const retryAction = {
    title: t('common.tryAgain'),
    onPress: () =>
      purchase.isPremium ? navigation.replace('ScanOptions') : scan.start(),
  };
  const needsAccess =
    !permission.isGranted || (reason === 'noPhotos' && permission.isPartial);

  return (
    <Screen
      header={<Header title={t('scanFailure.title')} />}
      footer={{
        action: <Button {...(needsAccess ? accessAction : retryAction)} />,
        below: (
          <TextButton
            variant="bodyStrong"
            title={t('common.backToHome')}
            onPress={onClose}
          />
        ),
      }}
    >
      <EmptyState
        isMuted
        stampTone="danger"
        stampLabel={t('scanFailure.stamp')}
        title={title}
        message={appendFreeScanNote(t(`scanFailure.${reason}.message`))}
      />
    </Screen>
  );
});
