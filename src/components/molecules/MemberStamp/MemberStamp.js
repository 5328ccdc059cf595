import { useTranslation } from 'react-i18next';
import { Stamp } from '@/components/atoms';
import { styles } from './styles';

/** "Kept" or "Delete". With `isOnPhoto`, it overlaps its parent's lower left corner. */
export function MemberStamp({ isSelected, isOnPhoto, style }) {
  const { t } = useTranslation();
  return (
    <Stamp
      label={isSelected ? t('common.delete') : t('common.kept')}
      tone={isSelected ? 'danger' : 'primary'}
      tilt={isOnPhoto ? -3 : 0}
      style={[isOnPhoto && styles.onPhoto, style]}
    />
  );
}
