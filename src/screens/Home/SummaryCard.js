import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, Icon, Photo, Row, Text } from '@/components/atoms';
import { getTilt } from '@/theme';
import { formatBytes, formatRecentTime } from '@/utils/format';
import { describeEmptyResults } from '../common/describeEmptyResults';
import { Metric } from '../common/Metric';
import { ScanScope } from '../common/ScanScope';
import { useStyles } from './styles';

const PREVIEW_TILTS = [-4, 2, -2, 3];

function RecoverableSpace({ summary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Column accessible>
        <Text variant="display">{formatBytes(summary.reclaimableBytes)}</Text>
        <Text>{t('home.recoverable')}</Text>
      </Column>
      <View style={styles.previews}>
        {summary.previewUris.map((uri, index) => (
          <View
            key={index}
            style={[styles.preview, getTilt(PREVIEW_TILTS[index])]}
          >
            <Photo uri={uri} isOutlined={false} style={styles.previewPhoto} />
          </View>
        ))}
      </View>
    </>
  );
}

function NoGroups({ header }) {
  const { t } = useTranslation();
  const { textKey, message } = describeEmptyResults(header, t);
  return (
    <Column gap="sm" accessible>
      {header.isIntact && <Icon name="sparkles" size={32} />}
      <Text variant="headline">{t(`${textKey}.shortTitle`)}</Text>
      <Text>{message}</Text>
    </Column>
  );
}

export function SummaryCard({ header }) {
  const { t } = useTranslation();
  const { scan, summary } = header;
  const { groupCount, extraFileCount } = summary;
  return (
    <Card fill="surface" isHeavy>
      <Text variant="label" color="textMuted" role="heading">
        {t('home.lastScan', { time: formatRecentTime(scan.finishedAt) })}
      </Text>
      {groupCount > 0 ? (
        <RecoverableSpace summary={summary} />
      ) : (
        <NoGroups header={header} />
      )}
      <Row canStack>
        <Metric
          count={groupCount}
          label={t('home.groups', { count: groupCount })}
        />
        <Metric
          count={extraFileCount}
          label={t('home.extraFiles', { count: extraFileCount })}
        />
        <Metric count={scan.filesScanned} label={t('home.scanned')} />
      </Row>
      <ScanScope scan={scan} />
    </Card>
  );
}
