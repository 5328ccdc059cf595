import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/molecules';
import { Screen } from '@/components/template';

export function UnexpectedError({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={{
        action: (
          <Button title={t('common.backToHome')} onPress={resetErrorBoundary} />
        ),
      }}
    >
      <EmptyState
        isMuted
        stampTone="danger"
        stampLabel={t('error.stamp')}
        title={t('error.title')}
        message={t('error.message')}
      />
    </Screen>
  );
}
