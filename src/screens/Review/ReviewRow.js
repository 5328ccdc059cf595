import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Icon, Row, Stamp, Touchable } from '@/components/atoms';
import { Banner, FileRow, MemberStamp } from '@/components/molecules';
import { useStores } from '@/store';
import { formatSizeAndFolder } from '@/utils/format';
import { KIND_ICONS } from '../common/kindIcons';
import { LeaveOutButton } from './LeaveOutButton';
import { useStyles } from './styles';

const SectionRow = observer(function SectionRow({ row: { kind } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { review } = useStores();
  const isSimilar = kind === 'similar';
  const isExcluded = isSimilar && review.exclusions.isSimilarExcluded;
  return (
    <Row canStack style={styles.section}>
      <Row
        canWrap
        isFlexible
        accessible
        role="heading"
        style={styles.sectionTitle}
      >
        <Stamp
          icon={KIND_ICONS[kind]}
          label={t(`common.${kind}`)}
          tone={isSimilar ? 'warning' : 'solid'}
        />
        <Caption>
          {isExcluded ? t('review.leftOut') : t(`review.note.${kind}`)}
        </Caption>
      </Row>
      {isSimilar && (
        <LeaveOutButton
          name={t('review.similarPhotos')}
          isExcluded={isExcluded}
          onPress={() => review.toggleSimilar()}
        />
      )}
    </Row>
  );
});

const BlockedRow = observer(function BlockedRow({ row: { groupId } }) {
  const { isPartial } = useStores().permission;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const action = {
    title: t('review.blockedAction'),
    onPress: () =>
      navigation.popTo('GroupDetail', { groupId, blockedGroupId: groupId }),
  };
  return (
    <View style={[styles.groupRow, styles.firstGroupRow]}>
      <Banner
        tone="danger"
        icon="triangleAlert"
        title={t('review.blocked')}
        message={t(
          isPartial ? 'review.blockedPartialHint' : 'review.blockedHint',
        )}
        action={action}
      />
    </View>
  );
});

const TRAILING_BY_TYPE = {
  kept: <MemberStamp isSelected={false} />,
  deletable: <Icon name="trash" color="danger" />,
  rejected: <Icon name="circleAlert" color="textMuted" />,
};

const AssetRow = observer(function AssetRow({
  row: { type, groupId, assetId, reason, isLast },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { results, deletion } = useStores();
  const asset = results.data.getAsset(assetId);
  // Deleted files leave the results just before Outcome replaces this screen.
  if (!asset) return null;

  const detail =
    type === 'rejected'
      ? t(`review.reason.${reason}`)
      : formatSizeAndFolder(asset);
  return (
    <View
      style={[
        styles.groupRow,
        type === 'kept' && [styles.firstGroupRow, styles.keptRow],
        isLast && styles.lastGroupRow,
      ]}
    >
      <Touchable
        label={t(`review.rowLabel.${type}`, { name: asset.filename, detail })}
        disabled={deletion.isBusy}
        onPress={() => navigation.navigate('Viewer', { groupId, assetId })}
        style={styles.file}
      >
        <FileRow
          uri={asset.uri}
          name={asset.filename}
          detail={detail}
          trailing={TRAILING_BY_TYPE[type]}
        />
      </Touchable>
    </View>
  );
});

export function ReviewRow({ row }) {
  if (row.type === 'section') return <SectionRow row={row} />;
  return row.type === 'blocked' ? (
    <BlockedRow row={row} />
  ) : (
    <AssetRow row={row} />
  );
}
