import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/molecules';
import { useStores } from '@/store';
import { useAccessAction } from '../common/useAccessAction';

export const OutcomeBanners = observer(function OutcomeBanners({ outcome }) {
  const { t } = useTranslation();
  const { permission, review, deletion } = useStores();
  const accessAction = useAccessAction();
  const retryAction = {
    title: t('outcome.checkAgain'),
    onPress: () => deletion.retrySettlement(),
  };
  const { supportsTrash } = review;
  const recoveryKey = supportsTrash
    ? 'outcome.keptMissingTrash'
    : 'outcome.keptMissingPermanent';
  return (
    <>
      {!outcome.isSettled && (
        <Button
          isCompact
          variant="secondary"
          isBusy={deletion.isBusy}
          {...(permission.isGranted ? retryAction : accessAction)}
        />
      )}
      {outcome.keptCopyMissingCount > 0 && (
        <Banner
          tone="danger"
          icon="triangleAlert"
          title={t('outcome.keptMissingTitle')}
          message={t(
            permission.isPartial ? 'outcome.keptMissingPartial' : recoveryKey,
          )}
        />
      )}
      {outcome.isInterrupted && (
        <Banner
          icon="info"
          title={t('outcome.interruptedTitle')}
          message={t('outcome.interruptedMessage')}
        />
      )}
      {supportsTrash && outcome.counts.deleted > 0 && (
        <Banner
          icon="trash"
          title={t('outcome.trashTitle')}
          message={t('outcome.trashMessage')}
        />
      )}
    </>
  );
});
