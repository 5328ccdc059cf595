import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Cell, Icon, Row, Text, Touchable } from '@/components/atoms';
import { Section } from '@/components/molecules';
import { useStores } from '@/store';
import { formatDate } from '@/utils/format';
import { FieldError } from './FieldError';
import { useStyles } from './styles';

function DateField({ bound, day, hasError }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const text = day ? formatDate(day) : t(`options.${bound}.empty`);
  return (
    <Cell>
      <Touchable
        label={`${t(`options.${bound}.label`)}: ${text}`}
        onPress={() => navigation.navigate('DatePicker', { bound })}
        style={[styles.field, hasError && styles.invalidField]}
      >
        <Icon name="calendar" size={16} />
        <Text
          variant={day ? 'bodyStrong' : 'body'}
          color={day ? 'text' : 'textMuted'}
          isFlexible
        >
          {text}
        </Text>
      </Touchable>
    </Cell>
  );
}

export const DateFields = observer(function DateFields() {
  const { t } = useTranslation();
  const { form, parsedFilter } = useStores().scanOptions;
  const hasError = parsedFilter.errors.dates !== null;
  return (
    <Section title={t('options.dates')}>
      <Row canStack>
        <DateField bound="from" day={form.from} hasError={hasError} />
        <DateField bound="to" day={form.to} hasError={hasError} />
      </Row>
      {hasError && <FieldError message={t('options.datesError')} />}
    </Section>
  );
});
