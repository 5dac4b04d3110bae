import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';

/** A dialog ignores presses for this long. */
const TRANSITION_DURATION_MS = 300;

export function getNotice(text) {
  return screen.getByText(text, { includeHiddenElements: true });
}

export async function pressControl(role, name) {
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Tests run as iOS, where a tab has the role `button`. */
export function openTab(name) {
  return pressButton(name);
}

export async function pressMenuItem(name) {
  await pressButton('More actions');
  await pressButton(name);
}

export async function typeText(label, text) {
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText(label), text);
  });
}

/** Selects `date`, as `YYYY-MM-DD`, in the visible calendar. */
export async function selectDate(date) {
  const visibleMonth = moment(
    screen.getByRole('heading', { name: /^[A-Za-z]+ \d{4}$/ }).props.children,
    'MMMM YYYY',
  );
  const monthOffset = moment(date)
    .startOf('month')
    .diff(visibleMonth, 'months');
  for (let index = 0; index < Math.abs(monthOffset); index += 1) {
    await pressButton(monthOffset > 0 ? 'Next month' : 'Previous month');
  }
  await pressControl(
    'radio',
    new RegExp(moment(date).format('dddd D MMMM YYYY')),
  );
}

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}, `));
  await selectDate(date);
}

export async function pickTime(label, time) {
  await pressButton(new RegExp(`^${label}, `));
  await typeText('Time picker', time);
  await pressButton('Done');
}
