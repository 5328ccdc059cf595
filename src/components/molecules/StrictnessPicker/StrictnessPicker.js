import { useTranslation } from 'react-i18next';
import { Caption, Column } from '@/components/atoms';
import { SegmentedControl } from '../SegmentedControl/SegmentedControl';

const STRICTNESS_LEVELS = ['strict', 'normal', 'loose'];

export function StrictnessPicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = STRICTNESS_LEVELS.map(level => ({
    value: level,
    title: t(`strictness.${level}`),
  }));
  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('strictness.label')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <Caption>{t(`strictness.${value}Hint`)}</Caption>
    </Column>
  );
}
