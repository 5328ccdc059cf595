import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/molecules';
import { useStores } from '@/store';

export const NoScans = observer(function NoScans() {
  const { t } = useTranslation();
  const { purchase, permission, scan, scanHistory } = useStores();
  const { areResultsLost } = scanHistory;
  const freeMessageKey = permission.isPartial
    ? 'home.emptyPartial'
    : 'home.emptyFree';
  const isBelowBanner =
    permission.isPartial || areResultsLost || scan.run?.state === 'failed';
  return (
    <EmptyState
      isFan
      isCompact={isBelowBanner}
      title={areResultsLost ? t('home.lostEmptyTitle') : t('home.emptyTitle')}
      message={t(purchase.isPremium ? 'home.emptyPremium' : freeMessageKey)}
    />
  );
});
