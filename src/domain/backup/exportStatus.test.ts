import { NOW, createAppData, createIdea } from '../../../test/factories';
import { isExportSuggested, markExported } from './exportStatus';

function createChangedData(settings) {
  return createAppData({
    settings: {
      firstUnexportedChangeAt: '2027-01-01T09:00:00.000Z',
      ...settings,
    },
    ideas: [createIdea()],
  });
}

test.each([
  ['client', '2027-01-31T08:59:00.000Z', false],
  ['client', '2027-01-31T09:00:00.000Z', true],
  ['artist', '2027-01-08T08:59:00.000Z', false],
  ['artist', '2027-01-08T09:00:00.000Z', true],
])(
  'for a change on 1 January in the %s role, the suggestion at %s is %s',
  (role, now, expected) => {
    expect(isExportSuggested(createChangedData({ role }), now)).toBe(expected);
  },
);

test.each([
  ['2027-02-08T08:59:00.000Z', false],
  ['2027-02-08T09:00:00.000Z', true],
])(
  'after an artist dismisses it on 1 February, the suggestion at %s is %s',
  (now, expected) => {
    const data = createChangedData({
      role: 'artist',
      exportSuggestionDismissedAt: '2027-02-01T09:00:00.000Z',
    });

    expect(isExportSuggested(data, now)).toBe(expected);
  },
);

test('suggests no export without records', () => {
  expect(isExportSuggested({ ...createChangedData(), ideas: [] }, NOW)).toBe(
    false,
  );
});

test('suggests no export while nothing has changed since the last one', () => {
  const data = createChangedData();

  const exportedData = markExported(data, { data, exportedAt: NOW });

  expect(isExportSuggested(exportedData, '2028-01-01T00:00:00.000Z')).toBe(
    false,
  );
});

test('counts a change made after the archive was written as unexported', () => {
  const backup = { data: createChangedData(), exportedAt: NOW };

  const { settings } = markExported(createChangedData(), backup);

  expect(settings.firstUnexportedChangeAt).toBe(NOW);
});
