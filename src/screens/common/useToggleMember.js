import { useTranslation } from 'react-i18next';
import { useStores } from '@/store';
import { playRefusalHaptic, playSelectionHaptic } from '@/utils/haptics';

/** Returns the `onToggle` handler for the checkboxes of `group`. */
export function useToggleMember(group) {
  const { t } = useTranslation();
  const { selection, toast } = useStores();
  return member => {
    const refusal = selection.toggle(group, member.asset.id);
    if (refusal) {
      playRefusalHaptic();
      toast.show({ message: t(`selection.refusal.${refusal}`) });
      return false;
    }
    playSelectionHaptic();
    return true;
  };
}
