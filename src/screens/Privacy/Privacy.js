import { useTranslation } from 'react-i18next';
import { FeatureList, Headline } from '@/components/molecules';
import { Header, Screen } from '@/components/template';

const STATEMENT_ICONS = {
  'privacy.onDevice': 'wifiOff',
  'privacy.noTracking': 'userX',
  'privacy.stored': 'hardDrive',
  'privacy.billing': 'creditCard',
  'privacy.deletion': 'shieldCheck',
};

export function Privacy({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('privacy.title')} onBack={navigation.goBack} />}
    >
      <Headline
        start={t('privacy.titleStart')}
        highlight={t('privacy.titleHighlight')}
        end={t('privacy.titleEnd')}
      />
      <FeatureList gap="xl" iconsByKey={STATEMENT_ICONS} />
    </Screen>
  );
}
