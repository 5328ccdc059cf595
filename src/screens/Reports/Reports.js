import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/atoms';
import { Button, EmptyState, LoadingState } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { ScanScope } from '../common/ScanScope';
import { ToastHost } from '../common/ToastHost';
import { useLoadResults } from '../common/useLoadResults';
import { useStartScan } from '../common/useStartScan';
import { DuplicateShare } from './DuplicateShare';
import { FolderChart } from './FolderChart';
import { LargestGroups } from './LargestGroups';
import { MonthChart } from './MonthChart';

export const Reports = observer(function Reports({ navigation }) {
  const { t } = useTranslation();
  const { results } = useStores();
  const startScan = useStartScan();
  useLoadResults();

  const header = (
    <Header title={t('reports.title')} onBack={navigation.goBack} />
  );
  const { report } = results;
  if (results.isLoading) {
    return (
      <Screen header={header}>
        <LoadingState message={t('common.loading')} />
      </Screen>
    );
  }
  if (!report) {
    return (
      <Screen
        header={header}
        footer={{
          action: (
            <Button
              icon="scanSearch"
              title={t('common.startScan')}
              onPress={startScan}
            />
          ),
        }}
      >
        <EmptyState
          isMuted
          stampTone="warning"
          stampLabel={t('reports.emptyStamp')}
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      </Screen>
    );
  }

  const { scan } = results.header;
  return (
    <Screen header={header} overlay={<ToastHost />}>
      <ScanScope scan={scan} />
      <Column gap="xl">
        <DuplicateShare report={report} scannedAt={scan.finishedAt} />
        <FolderChart folders={report.folders} />
        <MonthChart years={report.years} undated={report.undated} />
        <LargestGroups groups={report.largestGroups} results={results.data} />
      </Column>
    </Screen>
  );
});
