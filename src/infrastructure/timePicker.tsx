import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { TimePicker, TimePickerProps } from '../appServices';
import type { TimeOfDay } from '../domain/entities/time';

/** The picker edits a wall time, so it runs in UTC, where no offset or daylight saving applies. */
const TIME_ZONE_NAME = 'UTC';

function convertToDate(time: TimeOfDay): Date {
  return new Date(`2001-01-01T${time}:00Z`);
}

function convertToTime(date: Date): TimeOfDay {
  return date.toISOString().slice(11, 16);
}

/** Uses the imperative API: the library's component resets the open dialog on every render. */
export const AndroidTimeDialog = ({
  value,
  uses24HourClock,
  onChange,
  onDismiss,
}: TimePickerProps): ReactNode => {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertToDate(value),
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => handleChange(convertToTime(date)),
      onDismiss: () => handleDismiss(),
    });
  }, [uses24HourClock, value]);
  return null;
};

const IosTimeWheel = ({ value, onChange }: TimePickerProps): ReactNode => (
  <DateTimePicker
    mode="time"
    display="spinner"
    themeVariant="dark"
    value={convertToDate(value)}
    timeZoneName={TIME_ZONE_NAME}
    onValueChange={(_event, date) => onChange(convertToTime(date))}
    style={styles.wheel}
  />
);

export const timePicker: TimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', View: AndroidTimeDialog }
    : { presentation: 'inline', View: IosTimeWheel };

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
