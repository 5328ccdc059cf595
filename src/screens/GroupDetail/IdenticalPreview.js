import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stamp } from '@/components/atoms';
import { KIND_ICONS } from '../common/kindIcons';
import { MemberPhoto } from './MemberPhoto';
import { useStyles } from './styles';

export function IdenticalPreview({ members, onView }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The app cannot read a Live Photo's motion, only its still image.
  const hasLivePhoto = members.some(member => member.asset.isLivePhoto);
  return (
    <View>
      <MemberPhoto
        member={members[0]}
        onView={onView}
        style={styles.previewPhoto}
      />
      <Stamp
        icon={KIND_ICONS.identical}
        label={hasLivePhoto ? t('group.sameStill') : t('group.sameFile')}
        tilt={-2}
        style={styles.previewStamp}
      />
    </View>
  );
}
