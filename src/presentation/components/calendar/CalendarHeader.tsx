import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import moment from 'moment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../../domain/entities/time';
import { commonMessages } from '../../i18n/commonMessages';
import { formatDateWithYear } from '../../i18n/dateFormats';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface CalendarHeaderProps {
  monthDate: CalendarDate;
  firstWeekday: number;
  hasYearButtons: boolean;
  onAddMonths: (monthCount: number) => void;
}

export const CalendarHeader = ({
  monthDate,
  firstWeekday,
  hasYearButtons,
  onAddMonths,
}: CalendarHeaderProps): ReactNode => {
  const { calendar } = commonMessages;
  const weekdays = moment.weekdays();
  return (
    <>
      <View style={styles.row}>
        {hasYearButtons && (
          <IconButton
            icon={ChevronsLeft}
            label={calendar.previousYear}
            color="textSecondary"
            onPress={() => onAddMonths(-12)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          label={calendar.previousMonth}
          onPress={() => onAddMonths(-1)}
        />
        <AppText
          role="heading"
          variant="rowTitle"
          align="center"
          style={styles.cell}
        >
          {formatDateWithYear(monthDate, 'month')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={calendar.nextMonth}
          onPress={() => onAddMonths(1)}
        />
        {hasYearButtons && (
          <IconButton
            icon={ChevronsRight}
            label={calendar.nextYear}
            color="textSecondary"
            onPress={() => onAddMonths(12)}
          />
        )}
      </View>
      <View aria-hidden style={styles.row}>
        {[
          ...weekdays.slice(firstWeekday),
          ...weekdays.slice(0, firstWeekday),
        ].map(weekday => (
          <AppText
            key={weekday}
            variant="option"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {weekday.charAt(0)}
          </AppText>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: 2 },
  cell: { flex: 1 },
});
