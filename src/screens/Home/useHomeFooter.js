import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/atoms';
import { Button } from '@/components/molecules';
import { useStores } from '@/store';
import { useStartScan } from '../common/useStartScan';

export function useHomeFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { results, purchase, scan, scanHistory } = useStores();
  const startScan = useStartScan();
  const hasGroups = results.header?.summary.groupCount > 0;

  const scanButton = (
    <Button
      variant={hasGroups ? 'secondary' : 'primary'}
      icon={scan.isAllowed ? 'scanSearch' : 'lock'}
      title={t('common.startScan')}
      onPress={startScan}
    />
  );
  const resultsButton = results.header && (
    <Button
      variant={hasGroups ? 'primary' : 'secondary'}
      title={t('home.openResults')}
      onPress={() => navigation.navigate('Results')}
    />
  );
  const allowance = purchase.isPremium
    ? t('home.scansUsed', { count: scanHistory.completedCount })
    : t('home.freeScansUsed', { used: scanHistory.isFreeScanUsed ? 1 : 0 });

  return {
    action: hasGroups ? resultsButton : scanButton,
    below: (
      <>
        {hasGroups ? scanButton : resultsButton}
        <Caption isCentered>{allowance}</Caption>
      </>
    ),
  };
}
