import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Cell, FileName, Photo, Text, Touchable } from '@/components/atoms';
import { MemberCheckbox, MemberStamp } from '@/components/molecules';
import { formatFolder } from '@/utils/format';
import { ProtectionNote } from '../common/ProtectionNote';
import { useStyles } from './styles';

export function MemberTile({ member, isWide, onPress, onToggle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { asset, isSelected, protectionReason } = member;
  return (
    <Cell gap="xs">
      <View>
        <Touchable
          label={t('group.openFromPhoto', { name: asset.filename })}
          onPress={onPress}
        >
          <Photo
            uri={asset.uri}
            isFaded={isSelected}
            style={isWide ? styles.widePhoto : styles.photo}
          />
        </Touchable>
        <MemberStamp isSelected={isSelected} isOnPhoto />
        <MemberCheckbox member={member} onToggle={onToggle} />
      </View>
      {protectionReason ? (
        <ProtectionNote reason={protectionReason} />
      ) : (
        <FileName variant="caption" color="textMuted">
          {formatFolder(asset.folder)}
        </FileName>
      )}
    </Cell>
  );
}

/** Stands for the members that do not fit on the card. */
export function OverflowTile({ members, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = members.length;
  const selectedCount = members.filter(member => member.isSelected).length;
  return (
    <Cell>
      <Touchable
        label={t('results.moreLabel', { count, selectedCount })}
        onPress={onPress}
      >
        <Photo
          uri={members[0].asset.uri}
          placeholder={false}
          style={styles.photo}
        />
        <View style={styles.overflowScrim}>
          <Text variant="metric" color="paper">
            {t('results.more', { count })}
          </Text>
          <Text variant="caption" color="paper" isCentered>
            {t('results.moreSelected', { count: selectedCount })}
          </Text>
        </View>
      </Touchable>
    </Cell>
  );
}
