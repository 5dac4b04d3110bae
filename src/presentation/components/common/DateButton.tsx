import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import type { CalendarDate } from '../../../domain/entities/time';
import { commonMessages } from '../../i18n/commonMessages';
import { formatDateWithYear } from '../../i18n/dateFormats';
import {
  MonthCalendar,
  type MonthCalendarProps,
} from '../calendar/MonthCalendar';
import { Button } from './Button';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

interface DateButtonProps
  extends Pick<
    MonthCalendarProps,
    'minDate' | 'maxDate' | 'hasSessionDots' | 'hasYearButtons'
  > {
  label: string;
  value?: CalendarDate;
  onChange: (value: CalendarDate) => void;
  /** Offers to remove an optional date. */
  onClear?: () => void;
  isInvalid?: boolean;
  isInitiallyOpen?: boolean;
}

export const DateButton = ({
  label,
  value,
  onChange,
  onClear,
  isInvalid,
  isInitiallyOpen = false,
  ...calendarProps
}: DateButtonProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  const handleSelect = (date: CalendarDate): void => {
    setIsOpen(false);
    onChange(date);
  };

  const handleClear = (): void => {
    setIsOpen(false);
    onClear?.();
  };

  return (
    <>
      <PickerButton
        label={label}
        icon={CalendarDays}
        value={value && formatDateWithYear(value, 'short')}
        placeholder={commonMessages.calendar.noDate}
        isInvalid={isInvalid}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <MonthCalendar
            {...calendarProps}
            selectedDate={value}
            onSelect={handleSelect}
          />
          {onClear && value !== undefined && (
            <Button
              label={commonMessages.calendar.clearDate}
              variant="text"
              onPress={handleClear}
            />
          )}
        </Sheet>
      )}
    </>
  );
};
