import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useStores } from '@/store';
import { useTheme } from '@/theme';
import { SELECTION_FOOTER } from '../common/selectionFooter';
import { ToastHost } from '../common/ToastHost';
import { useToggleMember } from '../common/useToggleMember';
import { GroupActions } from './GroupActions';
import { IdenticalMember } from './IdenticalMember';
import { IdenticalPreview } from './IdenticalPreview';
import { SimilarMember } from './SimilarMember';

function getColumnCount(group, bestAsset, isLargeText) {
  const isLandscapePair =
    group.memberIds.length === 2 && bestAsset.width > bestAsset.height;
  return group.kind === 'identical' || isLargeText || isLandscapePair ? 1 : 2;
}

const GroupMembers = observer(function GroupMembers({ group, navigation }) {
  const { t } = useTranslation();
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
  const renderMember = ({ item, index }) => (
    <Member
      member={item}
      index={index}
      columnCount={columnCount}
      bestAsset={members[0].asset}
      onToggle={toggleMember}
      onView={openViewer}
    />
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
        key: `${group.id}:${columnCount}`,
        data: members,
        renderItem: renderMember,
        keyExtractor: member => member.asset.id,
        numColumns: columnCount,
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
  return group ? <GroupMembers group={group} navigation={navigation} /> : null;
});
