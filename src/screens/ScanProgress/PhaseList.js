import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Caption,
  CheckMark,
  Column,
  Row,
  Spinner,
  Text,
} from '@/components/atoms';
import { formatBytes, joinDetails } from '@/utils/format';
import { useStyles } from './styles';

function getPhaseStatus(index, activeIndex) {
  if (index === activeIndex) return 'active';
  return index < activeIndex ? 'done' : 'waiting';
}

function PhaseRow({ title, status, detail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([title, t(`progress.status.${status}`), detail])}
      style={styles.phaseRow}
    >
      {status === 'done' ? (
        <CheckMark isChecked />
      ) : (
        <View
          style={[
            styles.phaseBox,
            status === 'waiting' && styles.waitingPhaseBox,
          ]}
        >
          {status === 'active' && <Spinner size={16} />}
        </View>
      )}
      <Row canWrap isSpread isFlexible>
        <Text
          variant={status === 'active' ? 'bodyStrong' : 'body'}
          color={status === 'waiting' ? 'textMuted' : 'text'}
        >
          {title}
        </Text>
        {detail && <Caption>{detail}</Caption>}
      </Row>
    </View>
  );
}

export function PhaseList({ phases, progress }) {
  const { t } = useTranslation();
  const activeIndex = phases.indexOf(progress.phase);
  const detailsByPhase = {
    listing: t('progress.listed', { count: progress.listedCount }),
    sizeGrouping:
      progress.phase !== 'sizeGrouping' &&
      t('progress.shared', { count: progress.candidateCount }),
    checksumming: t('progress.read', {
      size: formatBytes(progress.bytesHashed),
    }),
    similarity: t('progress.compared', { count: progress.processedCount }),
  };
  return (
    <Column>
      {phases.map((phase, index) => (
        <PhaseRow
          key={phase}
          title={t(`progress.${phase}`)}
          status={getPhaseStatus(index, activeIndex)}
          detail={index <= activeIndex && detailsByPhase[phase]}
        />
      ))}
    </Column>
  );
}
