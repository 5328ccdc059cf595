import { useTranslation } from 'react-i18next';
import { useStores } from '@/store';

/**
 * Returns the `title` and `onPress` of the control that changes photo access.
 * The system prompts only once; after that, only its settings can change it.
 */
export function useAccessAction() {
  const { t } = useTranslation();
  const { permission } = useStores();
  return permission.status === 'undetermined'
    ? { title: t('access.allow'), onPress: () => permission.request() }
    : {
        title: t('common.openSettings'),
        onPress: () => permission.openSystemSettings(),
      };
}
