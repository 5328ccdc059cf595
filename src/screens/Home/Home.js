import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Stamp } from '@/components/atoms';
import { Headline, IconButton } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { HomeBanners } from './HomeBanners';
import { HomeRows } from './HomeRows';
import { NoScans } from './NoScans';
import { SummaryCard } from './SummaryCard';
import { useHomeFooter } from './useHomeFooter';

export const Home = observer(function Home({ navigation }) {
  const { t } = useTranslation();
  const { results, purchase, toast } = useStores();

  // A toast belongs to the flow that the user has just left.
  useEffect(
    () => navigation.addListener('focus', toast.dismissAll),
    [navigation, toast],
  );

  const wordmark = (
    <Headline
      variant="title"
      label={t('app.name')}
      start={t('app.wordmarkStart')}
      highlight={t('app.wordmarkEnd')}
    />
  );
  const header = (
    <Header
      title={wordmark}
      detail={purchase.isPremium && <Stamp label={t('common.premium')} />}
    >
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Header>
  );

  return (
    <Screen header={header} footer={useHomeFooter()}>
      <HomeBanners />
      {results.header ? <SummaryCard header={results.header} /> : <NoScans />}
      <HomeRows />
    </Screen>
  );
});
