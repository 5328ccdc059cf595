import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/molecules';
import { Screen } from '@/components/template';
import { useStores } from '@/store';
import { useAccessAction } from '../common/useAccessAction';

export const FailedCheck = observer(function FailedCheck({ header }) {
  const { t } = useTranslation();
  const { permission, review } = useStores();
  const accessAction = useAccessAction();
  const retryAction = {
    title: t('common.tryAgain'),
    onPress: () => review.refresh(),
  };
  const texts = permission.isGranted
    ? {
        stampLabel: t('review.failedStamp'),
        title: t('review.failedTitle'),
        message: t('review.failedMessage'),
      }
    : {
        stampLabel: t('access.stamp'),
        title: t('access.removed'),
        message: t('review.deniedMessage'),
      };
  return (
    <Screen
      header={header}
      footer={{
        action: (
          <Button {...(permission.isGranted ? retryAction : accessAction)} />
        ),
      }}
    >
      <EmptyState isMuted stampTone="danger" {...texts} />
    </Screen>
  );
});
