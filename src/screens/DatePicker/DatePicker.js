import { observer } from 'mobx-react-lite';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/molecules';
import { Header } from '@/components/template';
import { DAY_FORMAT } from '@/domain/scan/scanFilter';
import { useStores } from '@/store';
import { CalendarDay, WeekdayNames } from './CalendarCells';
import { MonthStepper } from './MonthStepper';
import { CALENDAR_THEME, useStyles } from './styles';

/** A sheet that sets one bound, `from` or `to`, of the date filter. */
export const DatePicker = observer(function DatePicker({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scanOptions } = useStores();
  const { bound } = route.params;
  const { form } = scanOptions;
  const title = t(`options.${bound}.label`);
  const selectedDay = form[bound];
  const [visibleDay, setVisibleDay] = useState(
    () => selectedDay ?? form.from ?? form.to ?? moment().format(DAY_FORMAT),
  );

  const chooseDay = day => {
    scanOptions.update({ [bound]: day });
    navigation.goBack();
  };

  return (
    <View style={[styles.backdrop, { paddingTop: insets.top }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => navigation.goBack()}
        style={styles.dismissArea}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <Header title={title} onClose={navigation.goBack} />
        <ScrollView>
          <MonthStepper day={visibleDay} onChange={setVisibleDay} />
          <Calendar
            initialDate={visibleDay}
            markedDates={
              selectedDay ? { [selectedDay]: { selected: true } } : {}
            }
            onDayPress={({ dateString }) => chooseDay(dateString)}
            customHeader={WeekdayNames}
            dayComponent={CalendarDay}
            hideExtraDays
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
          <Button
            isCompact
            variant="secondary"
            title={t(`options.${bound}.empty`)}
            onPress={() => chooseDay(null)}
            style={styles.clearButton}
          />
        </ScrollView>
      </View>
    </View>
  );
});
