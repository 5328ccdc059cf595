import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useStores } from '@/store';
import { formatBytes } from '@/utils/format';
import { useAccessAction } from '../common/useAccessAction';

export const HomeRows = observer(function HomeRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission, purchase, results } = useStores();
  const accessAction = useAccessAction();
  const { isPremium } = purchase;

  const openPremiumScreen = destination =>
    isPremium
      ? navigation.navigate(destination)
      : navigation.navigate('Upgrade', { destination });
  const reportsHint = results.header
    ? t('home.reportsHint', {
        size: formatBytes(results.header.summary.totalBytes),
      })
    : t('upgrade.reports.message');

  return (
    <Column>
      {!isPremium && (
        <ListRow
          needsPremium
          icon="slidersHorizontal"
          title={t('options.title')}
          subtitle={t('home.moreScanning')}
          onPress={() => openPremiumScreen('ScanOptions')}
        />
      )}
      <ListRow
        needsPremium={!isPremium}
        icon="chartPie"
        title={t('reports.title')}
        subtitle={reportsHint}
        onPress={() => openPremiumScreen('Reports')}
      />
      <ListRow
        icon="images"
        title={t('access.title')}
        subtitle={t(`access.${permission.status}`)}
        onPress={accessAction.onPress}
      />
    </Column>
  );
});
