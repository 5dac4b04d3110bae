import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { isDayDone, type PlanDay } from '../../../domain/aftercare/planDays';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { formatDate } from '../../i18n/dateFormats';
import { planMessages } from '../../i18n/planMessages';
import { useAppState } from '../../store/storeContext';
import { colors, radii } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const STATUS_ICON_SIZE = 14;

interface DayCellProps {
  day: PlanDay;
  isSelected: boolean;
  isOverdue: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export const DayCell = ({
  day,
  isSelected,
  isOverdue,
  onPress,
  onLayout,
}: DayCellProps): ReactNode => {
  const isToday = useAppState(state => state.today === day.date);
  const isDone = isDayDone(day);
  const title = aftercareMessages.formatDay(day.dayIndex);
  const weekday = isToday
    ? aftercareMessages.today
    : formatDate(day.date, 'weekday');
  const { done, overdue } = planMessages.detail;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[title, weekday, isDone && done, isOverdue && overdue]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <AppText variant="chip" color={isToday ? 'accent' : 'textSecondary'}>
        {weekday}
      </AppText>
      <AppText variant="option">{title}</AppText>
      <View style={styles.status}>
        {isDone && (
          <Icon icon={Check} color="success" size={STATUS_ICON_SIZE} />
        )}
        {isOverdue && <Icon icon={ClockAlert} size={STATUS_ICON_SIZE} />}
        {!isDone && !isOverdue && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    minWidth: 60,
    alignItems: 'center',
    gap: 2,
    padding: 7,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  status: { height: STATUS_ICON_SIZE, justifyContent: 'center' },
  dot: {
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.controlOutline,
  },
});
