import { useTranslation } from 'react-i18next';
import { IconNote } from '@/components/molecules';

const ICONS_BY_REASON = {
  favorite: 'heart',
  livePhoto: 'circleDot',
  rawPair: 'aperture',
  documentImage: 'fileText',
};

/** Why a member starts unselected. */
export function ProtectionNote({ reason }) {
  const { t } = useTranslation();
  return (
    <IconNote
      icon={ICONS_BY_REASON[reason]}
      text={t(`group.protection.${reason}`)}
    />
  );
}
