import { NOW, createAppData, createIdea } from '../../../test/factories';
import { trackUnexportedChange } from './trackUnexportedChange';

const EARLIER = '2027-02-01T09:00:00.000Z';
const data = createAppData({ ideas: [createIdea()] });

function trackChanges(previous, changes) {
  return trackUnexportedChange(previous, { ...previous, ...changes }, NOW)
    .settings.firstUnexportedChangeAt;
}

test('records the time of the first change of a record', () => {
  expect(trackChanges(data, { ideas: [createIdea()] })).toBe(NOW);
});

test('keeps the time of an earlier unexported change', () => {
  const changedData = createAppData({
    settings: { firstUnexportedChangeAt: EARLIER },
  });

  expect(trackChanges(changedData, { ideas: [createIdea()] })).toBe(EARLIER);
});

test.each([
  ['a change of reminders', { reminders: [{ id: 'reminder' }] }],
  ['a change of settings', { settings: { ...data.settings, role: 'artist' } }],
  ['the deletion of the last record', { ideas: [] }],
])('ignores %s', (_name, changes) => {
  expect(trackChanges(data, changes)).toBeUndefined();
});
