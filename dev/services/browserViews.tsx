import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  HorizontalGradientProps,
  TimePickerProps,
} from '../../src/appServices';

export const BrowserGradient = ({
  colors,
  style,
}: HorizontalGradientProps): ReactNode => {
  const fillStyle = {
    flex: 1,
    background: `linear-gradient(to right, ${colors.join()})`,
  };
  return (
    <View style={[styles.clipped, style]}>
      <div style={fillStyle} />
    </View>
  );
};

export const BrowserTimePicker = ({
  value,
  onChange,
}: TimePickerProps): ReactNode => (
  <input
    type="time"
    aria-label="Time picker"
    className="time-input"
    defaultValue={value}
    onChange={event => onChange(event.target.value || value)}
  />
);

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});
