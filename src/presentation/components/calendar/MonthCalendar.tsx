import { useMemo, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { Calendar } from 'react-native-calendars';
import { countAppointmentsByDate } from '../../../domain/appointments/agenda';
import { addMonths, getMonthRange } from '../../../domain/common/dates';
import { formatDateWithYear } from '../../i18n/dateFormats';
import { useAppState } from '../../store/storeContext';
import { colors, sizes, spacing } from '../../theme';
import { Card } from '../common/Card';
import {
  CalendarDay,
  CalendarDayContext,
  type DaySelection,
} from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

/** Below this width, seven 44-point days do not fit between the gutters. */
const MIN_WIDTH_WITH_GUTTERS = 7 * sizes.touchTarget + 2 * spacing.gutter + 10;

const GRID_THEME = {
  calendarBackground: colors.transparent,
  weekVerticalMargin: 0,
};

export interface MonthCalendarProps extends DaySelection {
  hasSessionDots?: boolean;
  hasYearButtons?: boolean;
}

const EmptyHeader = (): ReactNode => null;

export const MonthCalendar = ({
  hasSessionDots = false,
  hasYearButtons = false,
  ...selection
}: MonthCalendarProps): ReactNode => {
  const today = useAppState(state => state.today);
  const firstWeekday = useAppState(state => state.locale.firstWeekday);
  const appointments = useAppState(state => state.data.appointments);
  const { width } = useWindowDimensions();
  const [monthDate, setMonthDate] = useState(selection.selectedDate ?? today);

  const sessionCounts = useMemo(
    () =>
      hasSessionDots
        ? countAppointmentsByDate(appointments, getMonthRange(monthDate))
        : {},
    [appointments, hasSessionDots, monthDate],
  );

  const handleAddMonths = (monthCount: number): void => {
    const date = addMonths(monthDate, monthCount);
    setMonthDate(date);
    AccessibilityInfo.announceForAccessibility(
      formatDateWithYear(date, 'month'),
    );
  };

  return (
    <Card
      hasPadding={false}
      style={width < MIN_WIDTH_WITH_GUTTERS ? styles.fullWidth : styles.inset}
    >
      <CalendarHeader
        monthDate={monthDate}
        firstWeekday={firstWeekday}
        hasYearButtons={hasYearButtons}
        onAddMonths={handleAddMonths}
      />
      <CalendarDayContext value={{ ...selection, sessionCounts }}>
        <Calendar
          key={monthDate}
          current={monthDate}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={GRID_THEME}
          style={styles.grid}
        />
      </CalendarDayContext>
    </Card>
  );
};

const styles = StyleSheet.create({
  inset: { padding: 4 },
  fullWidth: {
    marginHorizontal: -spacing.gutter,
    paddingVertical: 4,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
