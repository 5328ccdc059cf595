import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FeatureList, Headline } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { PURCHASE_FOOTER } from './purchaseFooter';
import { Unlocked } from './Unlocked';

const FEATURE_ICONS = {
  'upgrade.unlimited': 'infinity',
  'upgrade.similar': 'equalApproximately',
  'upgrade.batch': 'checkCheck',
  'upgrade.filters': 'slidersHorizontal',
  'upgrade.reports': 'chartPie',
};

/** The optional route parameter `destination` names the screen that needed premium. */
export const Upgrade = observer(function Upgrade({ navigation, route }) {
  const { t } = useTranslation();
  const { purchase } = useStores();

  useEffect(() => {
    purchase.loadPrice();
  }, [purchase]);

  const header = (
    <Header title={t('common.premium')} onClose={navigation.goBack} />
  );
  if (purchase.isPremium)
    return <Unlocked header={header} destination={route.params?.destination} />;

  return (
    <Screen header={header} footer={PURCHASE_FOOTER}>
      <Headline
        start={t('upgrade.titleStart')}
        highlight={t('upgrade.titleHighlight')}
        end={t('upgrade.titleEnd')}
      />
      <FeatureList gap="md" iconsByKey={FEATURE_ICONS} />
      <Banner icon="shieldCheck" message={t('upgrade.alwaysFree')} />
    </Screen>
  );
});
