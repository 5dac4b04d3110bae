import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import type { CalendarDate } from '../../../domain/entities/time';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { commonMessages } from '../../i18n/commonMessages';
import { formatDateWithYear } from '../../i18n/dateFormats';
import { useAppState } from '../../store/storeContext';
import { colors, radii } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const MAX_DOT_COUNT = 3;

export interface DaySelection {
  selectedDate?: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

interface CalendarDayState extends DaySelection {
  sessionCounts: Record<CalendarDate, number>;
}

/** The library memoises its day cells and passes them no custom props, so they read this context. */
export const CalendarDayContext = createContext<CalendarDayState | undefined>(
  undefined,
);

interface CalendarDayProps {
  date?: DateData;
}

export const CalendarDay = ({ date }: CalendarDayProps): ReactNode => {
  const today = useAppState(state => state.today);
  const calendar = useContext(CalendarDayContext);
  if (!date || !calendar) {
    return null;
  }

  const { dateString } = date;
  const { minDate = dateString, maxDate = dateString } = calendar;
  const sessionCount = calendar.sessionCounts[dateString] ?? 0;
  const isSelected = dateString === calendar.selectedDate;
  const isToday = dateString === today;
  const isDisabled = dateString < minDate || dateString > maxDate;
  const labelParts = [
    formatDateWithYear(dateString, 'long'),
    isToday && commonMessages.calendar.today,
    sessionCount > 0 && appointmentMessages.formatSessionCount(sessionCount),
  ];

  return (
    <Touchable
      role="radio"
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => calendar.onSelect(dateString)}
      style={[
        styles.day,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <AppText
        variant="rowTitle"
        color={isSelected || isToday ? 'accent' : 'textPrimary'}
        maxFontSizeMultiplier={1.6}
      >
        {date.day}
      </AppText>
      <View style={styles.dots}>
        {Array.from(
          { length: Math.min(sessionCount, MAX_DOT_COUNT) },
          (_, index) => (
            <View key={index} style={styles.dot} />
          ),
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 10,
    borderRadius: radii.option,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { opacity: 0.3 },
  dots: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: 3, backgroundColor: colors.accent },
});
