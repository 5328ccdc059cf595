import { useTranslation } from 'react-i18next';
import {
  Caption,
  Column,
  Icon,
  Row,
  Stamp,
  Text,
  Touchable,
} from '@/components/atoms';
import { useStyles } from './styles';

/** A tappable row. `trailing` replaces the chevron; `needsPremium` marks it as locked. */
export function ListRow({
  icon,
  title,
  subtitle,
  label = `${title}, ${subtitle}`,
  trailing,
  trailingIcon = 'chevronRight',
  needsPremium,
  ...props
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const accessory = needsPremium ? (
    <Stamp label={t('common.premium')} icon="lock" tone="outline" />
  ) : (
    trailing
  );
  return (
    <Touchable
      label={needsPremium ? t('common.needsPremium', { label }) : label}
      style={styles.row}
      {...props}
    >
      <Icon name={icon} />
      <Row canStack isFlexible>
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Caption>{subtitle}</Caption>
        </Column>
        {accessory && <Row>{accessory}</Row>}
      </Row>
      {!accessory && trailingIcon && <Icon name={trailingIcon} />}
    </Touchable>
  );
}
