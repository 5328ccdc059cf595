import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Column } from '@/components/atoms';
import {
  Button,
  LoadingState,
  Section,
  StrictnessPicker,
  SwitchRow,
  TextButton,
} from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { useAccessAction } from '../common/useAccessAction';
import { DateFields } from './DateFields';
import { FolderRow } from './FolderRow';
import { MatchCount } from './MatchCount';
import { SizeFields } from './SizeFields';
import { useStyles } from './styles';

const renderFolder = ({ item }) => (
  <FolderRow folder={item.folder} fileCount={item.fileCount} />
);

export const ScanOptions = observer(function ScanOptions({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scanOptions, scan, permission } = useStores();
  const accessAction = useAccessAction();
  const { similarityEnabled } = scanOptions.form;

  useEffect(() => {
    scanOptions.open();
    return () => scanOptions.close();
  }, [scanOptions, permission.status]);

  const startScan = () => {
    scan.start(scanOptions.options);
    navigation.replace('ScanProgress');
  };

  return (
    <Screen
      header={
        <Header title={t('options.title')} onBack={navigation.goBack}>
          <TextButton
            variant="label"
            title={t('options.reset')}
            onPress={() => scanOptions.reset()}
            style={styles.reset}
          />
        </Header>
      }
      list={{
        data: scanOptions.folders,
        keyExtractor: item => `folder:${item.folder}`,
        renderItem: renderFolder,
        footer: scanOptions.listingState === 'loading' && (
          <LoadingState message={t('common.loading')} />
        ),
      }}
      footer={{
        action: permission.isGranted ? (
          <Button
            title={t('common.startScan')}
            isDisabled={!scanOptions.canStart}
            onPress={startScan}
          />
        ) : (
          <Button {...accessAction} />
        ),
        below: <MatchCount />,
      }}
    >
      <Column gap="lg">
        <Card>
          <SwitchRow
            title={t('options.similarity')}
            subtitle={t('upgrade.similar.message')}
            isOn={similarityEnabled}
            onChange={isOn => scanOptions.update({ similarityEnabled: isOn })}
          />
          {similarityEnabled && (
            <StrictnessPicker
              value={scanOptions.strictness}
              onChange={strictness => scanOptions.update({ strictness })}
            />
          )}
        </Card>
        <SizeFields />
        <DateFields />
        <Section title={t('options.folders')} gap="xs">
          <Caption>{t('options.foldersHint')}</Caption>
        </Section>
      </Column>
    </Screen>
  );
});
