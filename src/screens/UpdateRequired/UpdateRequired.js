import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/molecules';
import { Screen } from '@/components/template';

export function UpdateRequired() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        stampTone="warning"
        stampLabel={t('error.updateStamp')}
        title={t('error.updateTitle')}
        message={t('error.updateMessage')}
      />
    </Screen>
  );
}
