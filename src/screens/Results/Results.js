import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { useLoadResults } from '../common/useLoadResults';
import { EmptyResults } from './EmptyResults';
import { GroupList } from './GroupList';

export const Results = observer(function Results({ navigation }) {
  const { t } = useTranslation();
  const { results } = useStores();
  useLoadResults();

  const groupCount = results.visibleGroups.length;
  const header = (
    <Header
      title={t('results.title')}
      detail={groupCount > 0 && t('common.groups', { count: groupCount })}
      onBack={navigation.goBack}
    />
  );

  if (results.isLoading) {
    return (
      <Screen header={header}>
        <LoadingState message={t('common.loading')} />
      </Screen>
    );
  }
  return groupCount > 0 ? (
    <GroupList header={header} />
  ) : (
    <EmptyResults header={header} />
  );
});
