import {
  borderWidths,
  contentColumn,
  createUseStyles,
  getOutline,
  MIN_TOUCH_SIZE,
  spacing,
} from '@/theme';

const WEEKDAYS_HEIGHT = 28;
const MAX_WEEKS_PER_MONTH = 6;

export const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

export const useStyles = createUseStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flex: 1 },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopWidth: borderWidths.heavy,
    borderColor: colors.border,
  },
  stepper: { gap: 0, padding: spacing.xs },
  // A constant height keeps the stepper under the finger from month to month.
  calendar: { height: WEEKDAYS_HEIGHT + MAX_WEEKS_PER_MONTH * MIN_TOUCH_SIZE },
  weekdays: {
    height: WEEKDAYS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  weekday: { flex: 1 },
  day: { width: MIN_TOUCH_SIZE },
  today: { backgroundColor: colors.surface },
  selectedDay: { ...getOutline(colors), backgroundColor: colors.primary },
  clearButton: { margin: spacing.lg, marginTop: spacing.sm },
}));
