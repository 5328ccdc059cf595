import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stamp } from '@/components/atoms';
import { Button, FileRow } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { formatSizeAndFolder } from '@/utils/format';
import { Metric } from '../common/Metric';
import { OutcomeBanners } from './OutcomeBanners';
import { OutcomeCard } from './OutcomeCard';
import { styles } from './styles';

const COUNTED_STATUSES = ['deleted', 'declined', 'failed', 'missing'];
const STAMP_TONES = {
  deleted: 'solid',
  declined: 'warning',
  failed: 'danger',
  missing: 'outline',
  unknown: 'outline',
};

function OutcomeRow({ item: { asset, thumbnailUri, status, reason } }) {
  const { t } = useTranslation();
  const statusText = t(`outcome.status.${status}`);
  const detail = reason
    ? t(`outcome.reason.${reason}`)
    : formatSizeAndFolder(asset);
  return (
    <FileRow
      accessible
      role="group"
      aria-label={`${asset.filename}, ${statusText}, ${detail}`}
      hasDivider
      uri={thumbnailUri}
      name={asset.filename}
      detail={detail}
      detailColor={reason === 'keptCopyMissing' ? 'danger' : 'textMuted'}
      trailing={<Stamp label={statusText} tone={STAMP_TONES[status]} />}
    />
  );
}

const renderItem = ({ item }) => <OutcomeRow item={item} />;

export const Outcome = observer(function Outcome({ navigation }) {
  const { t } = useTranslation();
  const { deletion, review } = useStores();
  const { outcome } = deletion;
  return (
    <Screen
      header={<Header title={t('outcome.title')} />}
      list={{
        data: outcome.items,
        renderItem,
        keyExtractor: item => item.asset.id,
      }}
      footer={{
        action: <Button title={t('common.done')} onPress={navigation.goBack} />,
      }}
    >
      <OutcomeCard outcome={outcome} supportsTrash={review.supportsTrash} />
      <OutcomeBanners outcome={outcome} />
      {outcome.isSettled && (
        <Card style={styles.counts}>
          <Row canStack gap="xs">
            {COUNTED_STATUSES.map(status => (
              <Metric
                key={status}
                isCentered
                count={outcome.counts[status]}
                label={t(`outcome.status.${status}`)}
              />
            ))}
          </Row>
        </Card>
      )}
    </Screen>
  );
});
