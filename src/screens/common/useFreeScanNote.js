import { useTranslation } from 'react-i18next';
import { useStores } from '@/store';

/** Returns a function that tells a free user, after a fault message, that the free scan remains. */
export function useFreeScanNote() {
  const { t } = useTranslation();
  const { purchase, scanHistory } = useStores();
  const hasFreeScan = !purchase.isPremium && !scanHistory.isFreeScanUsed;
  return message =>
    hasFreeScan ? `${message} ${t('home.freeScanKept')}` : message;
}
