import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Icon, Row, Text, Touchable } from '@/components/atoms';
import { useStores } from '@/store';
import { formatBytes, formatDate } from '@/utils/format';
import { useToggleMember } from '../common/useToggleMember';
import { MemberTile, OverflowTile } from './GroupTiles';
import { useStyles } from './styles';

const MAX_TILE_COUNT = 3;

export const GroupCard = observer(function GroupCard({ group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const members = useStores().selection.getMembers(group);
  const toggleMember = useToggleMember(group);
  const openGroup = () =>
    navigation.navigate('GroupDetail', { groupId: group.id });

  const shownCount =
    members.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : members.length;
  const bestAsset = members[0].asset;
  const title = t(`group.${group.kind}`, { count: members.length });
  const date = formatDate(bestAsset.createdAt);
  const size = formatBytes(group.reclaimableBytes);

  return (
    <View style={styles.card}>
      <Touchable
        label={t('group.open', { title, name: bestAsset.filename, date, size })}
        onPress={openGroup}
        style={styles.cardHeader}
      >
        <Row canStack isFlexible>
          <Row canWrap isFlexible style={styles.cardTitle}>
            <Text variant="bodyStrong">{title}</Text>
            <Caption>{date}</Caption>
          </Row>
          <Text variant="metricCompact">{size}</Text>
        </Row>
        <Icon name="chevronRight" />
      </Touchable>
      <Row canStack style={styles.tiles}>
        {/* Index keys let a recycled card reuse its tiles. */}
        {members.slice(0, shownCount).map((member, index) => (
          <MemberTile
            key={index}
            member={member}
            isWide={members.length < MAX_TILE_COUNT}
            onPress={openGroup}
            onToggle={toggleMember}
          />
        ))}
        {members.length > shownCount && (
          <OverflowTile
            members={members.slice(shownCount)}
            onPress={openGroup}
          />
        )}
      </Row>
    </View>
  );
});
