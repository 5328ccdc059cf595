import { useTranslation } from 'react-i18next';
import { Column, Spacer } from '@/components/atoms';
import { Illustration } from '@/components/molecules';
import { Screen } from '@/components/template';

/** Continues the native splash screen until the permission status is known. */
export function Launch() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Spacer />
      <Column accessible role="img" aria-label={t('app.name')}>
        <Illustration isFan />
      </Column>
      <Spacer />
    </Screen>
  );
}
