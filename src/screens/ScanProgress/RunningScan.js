import { useKeepAwake } from 'expo-keep-awake';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Caption, Column, ProgressBar, Row, Text } from '@/components/atoms';
import { Button } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { useTheme } from '@/theme';
import { formatCount } from '@/utils/format';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { PhaseList } from './PhaseList';
import { ScannedPrints } from './ScannedPrints';
import { useStyles } from './styles';

const EXACT_PHASES = ['listing', 'sizeGrouping', 'checksumming'];

function ProgressFigures({
  progress: { processedCount, totalCount, listedCount },
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = totalCount
    ? Math.floor((100 * processedCount) / totalCount)
    : null;
  const isTotalKnown = percent !== null;
  return (
    <Column gap="xs">
      <Row canWrap isSpread accessible style={styles.figures}>
        <Text variant="display">
          {isTotalKnown
            ? t('format.percent', { value: percent })
            : formatCount(listedCount)}
        </Text>
        <Text color="textMuted">
          {isTotalKnown
            ? t('progress.processed', { processedCount, count: totalCount })
            : t('progress.foundSoFar')}
        </Text>
      </Row>
      <ProgressBar percent={percent} label={t('progress.label')} />
    </Column>
  );
}

export const RunningScan = observer(function RunningScan({ onCancel }) {
  const { t } = useTranslation();
  const { isShort } = useTheme();
  const { progress, run } = useStores().scan;
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(t(`progress.${progress.phase}`));

  const phases = run.similarityEnabled
    ? [...EXACT_PHASES, 'similarity']
    : EXACT_PHASES;
  const step = t('progress.step', {
    step: phases.indexOf(progress.phase) + 1,
    total: phases.length,
  });
  return (
    <Screen
      header={<Header title={t('progress.title')} detail={step} />}
      footer={{
        action: (
          <Button
            variant="secondary"
            title={t('progress.cancel')}
            onPress={onCancel}
          />
        ),
        below: <Caption isCentered>{t('progress.note')}</Caption>,
      }}
    >
      {!isShort && <ScannedPrints />}
      <ProgressFigures progress={progress} />
      <PhaseList phases={phases} progress={progress} />
    </Screen>
  );
});
