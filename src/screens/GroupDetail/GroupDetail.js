import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Cell, Row } from '@/components/atoms';
import { Banner } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { splitIntoChunks } from '@/domain/collections';
import { useStores } from '@/store';
import { useTheme } from '@/theme';
import { SELECTION_FOOTER } from '../common/selectionFooter';
import { ToastHost } from '../common/ToastHost';
import { useToggleMember } from '../common/useToggleMember';
import { GroupActions } from './GroupActions';
import { IdenticalMember } from './IdenticalMember';
import { IdenticalPreview } from './IdenticalPreview';
import { SimilarMember } from './SimilarMember';
import { useStyles } from './styles';

function getColumnCount(group, bestAsset, isLargeText) {
  const isLandscapePair =
    group.memberIds.length === 2 && bestAsset.width > bestAsset.height;
  return group.kind === 'identical' || isLargeText || isLandscapePair ? 1 : 2;
}

const GroupMembers = observer(function GroupMembers({
  group,
  isBlocked,
  navigation,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { results, selection, hiddenGroups } = useStores();
  const toggleMember = useToggleMember(group);
  const members = selection.getMembers(group);
  const siblings = results.groupsByKind[group.kind];
  const groupIndex = siblings.indexOf(group);
  const isHidden = hiddenGroups.isHidden(group);
  const isIdentical = group.kind === 'identical';
  const columnCount = getColumnCount(group, members[0].asset, isLargeText);

  const openViewer = ({ asset }) =>
    navigation.navigate('Viewer', { groupId: group.id, assetId: asset.id });
  const Member = isIdentical ? IdenticalMember : SimilarMember;
  const renderRow = ({ item: rowMembers }) => (
    <Row canStack style={styles.memberRow}>
      {rowMembers.map((member, index) => (
        <Cell key={index}>
          <Member
            member={member}
            columnCount={columnCount}
            bestAsset={members[0].asset}
            onToggle={toggleMember}
            onView={openViewer}
          />
        </Cell>
      ))}
      {rowMembers.length < columnCount && <Cell />}
    </Row>
  );
  const actions = !isHidden && (
    <GroupActions group={group} nextGroup={siblings[groupIndex + 1]} />
  );

  return (
    <Screen
      header={
        <Header
          title={t(`group.${group.kind}`, { count: members.length })}
          detail={
            !isHidden &&
            t('common.position', {
              position: groupIndex + 1,
              total: siblings.length,
            })
          }
          onBack={navigation.goBack}
        />
      }
      list={{
        key: group.id,
        data: splitIntoChunks(members, columnCount),
        renderItem: renderRow,
        keyExtractor: ([member]) => member.asset.id,
      }}
      footer={{ ...SELECTION_FOOTER, above: actions }}
      overlay={<ToastHost />}
    >
      {isHidden && (
        <Banner
          icon="eyeOff"
          title={t('group.hiddenTitle')}
          message={t('group.hiddenMessage')}
          action={{
            title: t('group.showAgain'),
            onPress: () => hiddenGroups.show(group),
          }}
        />
      )}
      {isBlocked && (
        <Banner
          tone="danger"
          icon="triangleAlert"
          title={t('group.blockedTitle')}
          message={t('group.blockedMessage')}
        />
      )}
      {isIdentical && (
        <IdenticalPreview members={members} onView={openViewer} />
      )}
    </Screen>
  );
});

export const GroupDetail = observer(function GroupDetail({
  navigation,
  route,
}) {
  const group = useStores().results.data.getGroup(route.params.groupId);
  // A deletion can remove the group while this screen is still below Review.
  return group ? (
    <GroupMembers
      group={group}
      isBlocked={group.id === route.params.blockedGroupId}
      navigation={navigation}
    />
  ) : null;
});
