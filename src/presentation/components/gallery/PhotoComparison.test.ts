import { fireEvent, screen, within } from '@testing-library/react-native';
import { getImageUris } from '../../../../test/imageInteractions';
import { pressButton, pressControl } from '../../../../test/interactions';
import { PHOTOS, openPiece } from '../../../../test/openPiece';

async function openComparison(photos = PHOTOS) {
  await openPiece({ data: { photos } });
  await pressControl('radio', 'Compare');
}

function getComparedFileNames() {
  const [after, before] = getImageUris(
    within(screen.getByRole('adjustable')),
  ).map(uri => uri.split('/').at(-1));
  return { before, after };
}

test('compares the first photo with the latest by default', async () => {
  await openComparison();

  expect(getComparedFileNames()).toEqual({
    before: 'first.jpg',
    after: 'third.jpg',
  });
});

test.each([
  ['Before, 20 February', { before: 'second.jpg', after: 'third.jpg' }],
  ['After, 27 February', { before: 'first.jpg', after: 'second.jpg' }],
])('replaces the photo %s', async (pickerLabel, expected) => {
  await openComparison();

  await pressButton(pickerLabel);
  await pressControl('radio', '23 February, day 3 after session');

  expect(getComparedFileNames()).toEqual(expected);
});

test.each([
  ['increment', 60],
  ['decrement', 40],
])(
  'the accessibility action %s moves the divider to %i',
  async (actionName, now) => {
    await openComparison();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now });
  },
);

test('asks for a second photo', async () => {
  await openComparison(PHOTOS.slice(0, 1));

  expect(screen.getByText('One more photo')).toBeVisible();
});
