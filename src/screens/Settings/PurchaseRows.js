import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useStores } from '@/store';
import { useAnnouncement } from '@/utils/useAnnouncement';

export const PurchaseRows = observer(function PurchaseRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchase } = useStores();
  // A notice from an earlier visit to Upgrade is not a result of this row.
  const [hasRequestedRestore, setHasRequestedRestore] = useState(false);
  const isRestoring = purchase.activity === 'restoring';
  const result =
    hasRequestedRestore && purchase.notice
      ? t(`upgrade.notice.${purchase.notice}`)
      : null;
  const hint = purchase.isPremium
    ? t('settings.premiumActive')
    : t('settings.restoreHint');
  useAnnouncement(result);

  const restorePurchase = () => {
    setHasRequestedRestore(true);
    purchase.restore();
  };
  return (
    <>
      {!purchase.isPremium && (
        <ListRow
          icon="sparkles"
          title={t('settings.getPremium')}
          subtitle={
            purchase.isPending ? t('upgrade.pending') : t('upgrade.note')
          }
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
      <ListRow
        icon="rotateCcw"
        title={t('settings.restore')}
        subtitle={
          isRestoring ? t('upgrade.activity.restoring') : (result ?? hint)
        }
        trailing={isRestoring && <Spinner />}
        trailingIcon={null}
        disabled={purchase.activity !== null}
        onPress={restorePurchase}
      />
    </>
  );
});
