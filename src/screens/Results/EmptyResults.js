import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListRow } from '@/components/molecules';
import { Screen } from '@/components/template';
import { useStores } from '@/store';
import { describeEmptyResults } from '../common/describeEmptyResults';
import { ScanScope } from '../common/ScanScope';
import { StatusBanners } from '../common/StatusBanners';
import { ToastHost } from '../common/ToastHost';

export const EmptyResults = observer(function EmptyResults({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { results } = useStores();
  const { scan } = results.header;
  const { textKey, message } = describeEmptyResults(results.header, t);
  return (
    <Screen
      header={header}
      overlay={<ToastHost />}
      footer={{
        action: (
          <Button
            variant="secondary"
            title={t('common.backToHome')}
            onPress={navigation.goBack}
          />
        ),
      }}
    >
      <StatusBanners />
      <ScanScope scan={scan} />
      <EmptyState
        stampLabel={t(`${textKey}.stamp`)}
        title={t(`${textKey}.title`)}
        message={message}
      />
      {scan.filesSkipped > 0 && (
        <ListRow
          icon="circleAlert"
          title={t('results.skipped', { count: scan.filesSkipped })}
          subtitle={t('results.skippedHint')}
          onPress={() => navigation.navigate('SkippedFiles')}
        />
      )}
    </Screen>
  );
});
