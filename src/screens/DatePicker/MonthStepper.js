import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '@/components/atoms';
import { IconButton } from '@/components/molecules';
import { DAY_FORMAT } from '@/domain/scan/scanFilter';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useStyles } from './styles';

export function MonthStepper({ day, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const month = moment(day).format(t('format.month'));
  useAnnouncement(month);
  const moveBy = (amount, unit) =>
    onChange(moment(day).add(amount, unit).format(DAY_FORMAT));
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="chevronsLeft"
        label={t('calendar.previousYear')}
        onPress={() => moveBy(-1, 'year')}
      />
      <IconButton
        icon="chevronLeft"
        label={t('calendar.previousMonth')}
        onPress={() => moveBy(-1, 'month')}
      />
      <Text
        variant="metricCompact"
        role="heading"

        isCentered
        isFlexible
      >
        {month}
      </Text>
      <IconButton
        icon="chevronRight"
        label={t('calendar.nextMonth')}
        onPress={() => moveBy(1, 'month')}
      />
      <IconButton
        icon="chevronsRight"
        label={t('calendar.nextYear')}
        onPress={() => moveBy(1, 'year')}
      />
    </Row>
  );
}
