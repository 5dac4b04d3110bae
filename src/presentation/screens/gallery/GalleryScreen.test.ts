import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createFakeFileStore } from '../../../../test/fakes/fakeFileStore';
import { NOW, createClient, createPiece } from '../../../../test/factories';
import {
  chooseLibraryImages,
  getImageUris,
} from '../../../../test/imageInteractions';
import {
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/interactions';
import { PHOTOS, PIECE, openPiece } from '../../../../test/openPiece';
import {
  advanceClock,
  renderApp,
  restartApp,
} from '../../../../test/renderApp';

const HEALED_PIECE = createPiece({
  title: 'Crescent',
  sessionDate: '2026-11-01',
  healedAt: NOW,
});

async function openGallery(data) {
  await renderApp({ data });
  await openTab('Gallery');
}

function getCardLabels() {
  return screen
    .queryAllByRole('button', { name: /photo/ })
    .map(card => card.props.accessibilityLabel);
}

test('shows the empty state without pieces', async () => {
  await openGallery({});

  expect(screen.getByText('No tattoos yet')).toBeVisible();
});

test.each([
  [
    'All',
    ['Mandala shoulder, Day 9, 3 photos', 'Crescent, Healed, No photos yet'],
  ],
  ['Healing', ['Mandala shoulder, Day 9, 3 photos']],
  ['Healed', ['Crescent, Healed, No photos yet']],
])('filters by %s', async (filterName, expected) => {
  await openGallery({ pieces: [HEALED_PIECE, PIECE], photos: PHOTOS });

  await pressControl('radio', filterName);

  expect(getCardLabels()).toEqual(expected);
});

test('never calls a piece healed from its date alone', async () => {
  await openGallery({ pieces: [{ ...PIECE, sessionDate: '2020-01-01' }] });

  expect(getCardLabels()).toEqual(['Mandala shoulder, Healing, No photos yet']);
});

test('moves to the next day at midnight', async () => {
  await openGallery({ pieces: [PIECE] });

  await advanceClock('2027-03-01T23:01:00.000Z');

  expect(screen.getByText('Day 10')).toBeVisible();
});

test('an empty filter offers to show all pieces', async () => {
  await openGallery({ pieces: [PIECE] });
  await pressControl('radio', 'Healed');

  await pressButton('Show all tattoos');

  expect(getCardLabels()).toHaveLength(1);
});

test('search narrows the grid', async () => {
  await openGallery({ pieces: [HEALED_PIECE, PIECE] });

  await pressButton('Search');
  await typeText('Search tattoos', 'cres');

  expect(getCardLabels()).toEqual(['Crescent, Healed, No photos yet']);
});

test('a search without results offers to clear it', async () => {
  await openGallery({ pieces: [PIECE] });
  await pressButton('Search');
  await typeText('Search tattoos', 'dragon');

  await pressButton('Clear search');

  expect(getCardLabels()).toHaveLength(1);
});

test('the portfolio shows no client name, from the grid to the viewer', async () => {
  await openGallery({
    settings: { role: 'artist' },
    clients: [createClient({ id: 'client' })],
    pieces: [{ ...PIECE, clientId: 'client' }],
    photos: PHOTOS,
  });
  expect(screen.queryByText(/Test Client/)).toBeNull();

  await pressButton(/^Mandala shoulder/);
  expect(screen.queryByText(/Test Client/)).toBeNull();

  await pressButton('Open photo of 27 February');
  expect(screen.queryByText(/Test Client/)).toBeNull();
});

test('the cover is the thumbnail of the latest photo', async () => {
  await openGallery({ pieces: [PIECE], photos: PHOTOS });

  expect(getImageUris()).toEqual([
    'file:///app/documents/images/third-thumbnail.jpg',
  ]);
});

test('a missing file shows a placeholder', async () => {
  await openGallery({ pieces: [PIECE], photos: PHOTOS });

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByLabelText('Image missing')).toBeVisible();
});

test('an added image resolves after the path of the document directory changes', async () => {
  const services = await openPiece();
  await pressButton('Add photo');
  await chooseLibraryImages(services, ['mandala']);
  const fileStore = createFakeFileStore('/updated');
  services.fileStore.files.forEach((bytes, path) =>
    fileStore.files.set(path.replace('/app', '/updated'), bytes),
  );

  await restartApp({ ...services, fileStore });
  await openTab('Gallery');

  const [coverUri] = getImageUris();
  expect(await fileStore.readText(coverUri.replace('file://', ''))).toBe(
    'mandala',
  );
});
