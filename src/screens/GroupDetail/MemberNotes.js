import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconNote, TextButton } from '@/components/molecules';
import { ProtectionNote } from '../common/ProtectionNote';
import { useStyles } from './styles';

/** Why a member is the best copy, protected or locked. */
export function MemberNotes({
  member: { asset, bestReason, protectionReason, lockingGroupId },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <>
      {bestReason && (
        <IconNote icon="award" text={t(`group.best.${bestReason}`)} />
      )}
      {protectionReason && <ProtectionNote reason={protectionReason} />}
      {lockingGroupId && (
        <TextButton
          leadingIcon="lock"
          trailingIcon="chevronRight"
          title={t('group.locked')}
          label={t('group.lockedLabel', { name: asset.filename })}
          onPress={() =>
            navigation.push('GroupDetail', { groupId: lockingGroupId })
          }
          style={styles.lockLink}
        />
      )}
    </>
  );
}
