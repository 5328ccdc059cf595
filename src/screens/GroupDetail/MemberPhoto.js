import { useTranslation } from 'react-i18next';
import { Photo, Touchable } from '@/components/atoms';

/** A member's photo, which opens the viewer. */
export function MemberPhoto({ member, onView, style }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('group.view', { name: member.asset.filename })}
      onPress={() => onView(member)}
    >
      <Photo uri={member.asset.uri} style={style} />
    </Touchable>
  );
}
