import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Banner, FileRow } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { formatFolder, joinDetails } from '@/utils/format';

export const SkippedFiles = observer(function SkippedFiles({ navigation }) {
  const { t } = useTranslation();
  const { skippedFiles } = useStores().results.data;
  const renderFile = ({ item }) => (
    <FileRow
      accessible
      hasDivider
      uri={item.uri}
      name={item.filename}
      detail={joinDetails([
        t(`skipped.reason.${item.reason}`),
        formatFolder(item.folder),
      ])}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t('skipped.title')}
          detail={t('common.photos', { count: skippedFiles.length })}
          onBack={navigation.goBack}
        />
      }
      list={{
        data: skippedFiles,
        renderItem: renderFile,
        keyExtractor: file => file.assetId,
      }}
    >
      <Banner icon="info" message={t('skipped.message')} />
    </Screen>
  );
});
