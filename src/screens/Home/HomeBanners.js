import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/molecules';
import { useStores } from '@/store';
import { StatusBanners } from '../common/StatusBanners';
import { useFreeScanNote } from '../common/useFreeScanNote';

export const HomeBanners = observer(function HomeBanners() {
  const { t } = useTranslation();
  const { permission, scan } = useStores();
  const appendFreeScanNote = useFreeScanNote();
  return (
    <>
      <StatusBanners />
      {permission.isPartialBannerVisible && (
        <Banner
          tone="warning"
          icon="images"
          title={t('home.partialTitle')}
          message={t('home.partialMessage')}
          onDismiss={() => permission.dismissPartialBanner()}
        />
      )}
      {scan.run?.state === 'failed' && (
        <Banner
          tone="danger"
          icon="circleAlert"
          title={t('home.failedTitle')}
          message={appendFreeScanNote(
            t(`scanFailure.${scan.run.failureReason}.message`),
          )}
        />
      )}
    </>
  );
});
