import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Cell, Row, Text } from '@/components/atoms';
import { Section } from '@/components/molecules';
import { useStores } from '@/store';
import { useTheme } from '@/theme';
import { FieldError } from './FieldError';
import { useStyles } from './styles';

// Keeps the value within the range that can be stored and displayed.
const MAX_TEXT_LENGTH = 12;

function SizeField({ prefix, label, hasError, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Cell>
      <Row
        style={[
          styles.field,
          isFocused && styles.focusedField,
          hasError && styles.invalidField,
        ]}
      >
        <Text aria-hidden color="textMuted">
          {prefix}
        </Text>
        <TextInput
          aria-label={label}
          inputMode="decimal"
          maxLength={MAX_TEXT_LENGTH}
          enterKeyHint="done"
          placeholder={t('options.noLimit')}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        <Text aria-hidden color="textMuted">
          {t('options.unit')}
        </Text>
      </Row>
    </Cell>
  );
}

export const SizeFields = observer(function SizeFields() {
  const { t } = useTranslation();
  const { scanOptions } = useStores();
  const { minSize, maxSize } = scanOptions.parsedFilter.errors;
  return (
    <Section title={t('options.size')}>
      <Row canStack>
        <SizeField
          prefix={t('options.min')}
          label={t('options.minSize')}
          hasError={minSize !== null}
          value={scanOptions.form.minSizeText}
          onChangeText={minSizeText => scanOptions.update({ minSizeText })}
        />
        <SizeField
          prefix={t('options.max')}
          label={t('options.maxSize')}
          hasError={maxSize !== null}
          value={scanOptions.form.maxSizeText}
          onChangeText={maxSizeText => scanOptions.update({ maxSizeText })}
        />
      </Row>
      {minSize && <FieldError message={t(`options.minSizeError.${minSize}`)} />}
      {maxSize && <FieldError message={t(`options.maxSizeError.${maxSize}`)} />}
    </Section>
  );
});
