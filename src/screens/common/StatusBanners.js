import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/molecules';
import { useStores } from '@/store';
import { useAccessAction } from './useAccessAction';
import { useFreeScanNote } from './useFreeScanNote';

/** The access and storage faults that Home and Results both report. */
export const StatusBanners = observer(function StatusBanners() {
  const { t } = useTranslation();
  const { permission, results, scanHistory, storageStatus } = useStores();
  const accessAction = useAccessAction();
  const appendFreeScanNote = useFreeScanNote();
  return (
    <>
      {!permission.isGranted && results.header && (
        <Banner
          tone="danger"
          icon="imageOff"
          title={t('access.removed')}
          message={t('access.removedMessage')}
          action={accessAction}
        />
      )}
      {storageStatus.hasWriteError && (
        <Banner
          tone="warning"
          icon="hardDrive"
          title={t('storage.fullTitle')}
          message={t('storage.fullMessage')}
          onDismiss={() => storageStatus.dismissWriteError()}
        />
      )}
      {scanHistory.areResultsLost && (
        <Banner
          tone="warning"
          icon="triangleAlert"
          title={t('home.lostTitle')}
          message={appendFreeScanNote(t('home.lostMessage'))}
        />
      )}
      {storageStatus.hasCorruptRecord && !scanHistory.areResultsLost && (
        <Banner
          tone="warning"
          icon="triangleAlert"
          title={t('storage.corruptTitle')}
          message={t('storage.corruptMessage')}
          onDismiss={() => storageStatus.dismissCorruptRecord()}
        />
      )}
    </>
  );
});
