import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidTimeDialog } from './timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('reports the chosen wall time', () => {
  const handleChange = jest.fn();
  render(
    <AndroidTimeDialog value="14:00" uses24HourClock onChange={handleChange} />,
  );

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(
    {},
    new Date('2001-01-01T09:30:00Z'),
  );

  expect(handleChange).toHaveBeenCalledWith('09:30');
});

test('does not reopen the dialog when its callbacks change', () => {
  const { rerender } = render(
    <AndroidTimeDialog value="14:00" uses24HourClock onChange={jest.fn()} />,
  );

  rerender(
    <AndroidTimeDialog value="14:00" uses24HourClock onChange={jest.fn()} />,
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
