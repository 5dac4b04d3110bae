import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import type { PlanDay } from '../../../domain/aftercare/planDays';
import type { PlanOverview } from '../../../domain/aftercare/planOverview';
import type { CalendarDate } from '../../../domain/entities/time';
import { planMessages } from '../../i18n/planMessages';
import { spacing } from '../../theme';
import { DayCell } from './DayCell';

interface DayStripProps {
  overview: PlanOverview;
  selectedDay: PlanDay;
  onSelect: (date: CalendarDate) => void;
}

/** Opens with `selectedDay` in the centre. */
export const DayStrip = ({
  overview,
  selectedDay,
  onSelect,
}: DayStripProps): ReactNode => {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const overdueDates = new Set(overview.overdueSteps.map(step => step.dueDate));

  const handleCellLayout = (day: PlanDay, event: LayoutChangeEvent): void => {
    if (day === selectedDay) {
      const { x, width } = event.nativeEvent.layout;
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, x + (width - windowWidth) / 2),
        animated: false,
      });
    }
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={planMessages.detail.days}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cells}
    >
      {overview.days.map(day => (
        <DayCell
          key={day.date}
          day={day}
          isSelected={day === selectedDay}
          isOverdue={overdueDates.has(day.date)}
          onPress={() => onSelect(day.date)}
          onLayout={event => handleCellLayout(day, event)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  cells: { gap: spacing.controlGap, paddingHorizontal: spacing.gutter },
});
