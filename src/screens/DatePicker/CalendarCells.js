import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/atoms';
import { useStyles } from './styles';

export function WeekdayNames() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.weekdays}>
      {moment.weekdaysMin().map(name => (
        <Text
          key={name}
          variant="stamp"
          color="textMuted"
          isCentered
          style={styles.weekday}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

export function CalendarDay({ date, state, marking, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = Boolean(marking?.selected);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={moment(date.dateString).format(t('format.fullDate'))}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        state === 'today' && styles.today,
        isSelected && styles.selectedDay,
      ]}
    >
      <Text variant="cell" color={isSelected ? 'ink' : 'text'} isCentered>
        {date.day}
      </Text>
    </Touchable>
  );
}
