import { act, fireEvent, screen } from '@testing-library/react-native';
import { NOW, createAppointment, createPlan } from '../../../../test/factories';
import {
  listImageFiles,
  readSharedFiles,
} from '../../../../test/imageInteractions';
import {
  getNotice,
  pickDate,
  pressButton,
  pressMenuItem,
  typeText,
} from '../../../../test/interactions';
import { failNextWrite, readStoredData } from '../../../../test/launchStore';
import { PHOTOS, PIECE, openPiece } from '../../../../test/openPiece';

const TOUCH_UP = createAppointment({
  title: 'Touch-up',
  pieceId: PIECE.id,
  status: 'done',
  startAt: '2027-02-25T10:00:00.000Z',
});

function openTimeline(data) {
  return openPiece({ data: { photos: PHOTOS, ...data } });
}

async function pressPhotoAction(name) {
  await pressButton('Actions for photo of 27 February');
  await pressButton(name);
}

function getDayLabels() {
  return screen
    .queryAllByText(/^(day \d+ after session|session day|before session)$/)
    .map(label => label.props.children);
}

describe('timeline', () => {
  test('lists the photos latest first, with their day', async () => {
    await openTimeline({ pieces: [{ ...PIECE, sessionDate: '2027-02-23' }] });

    expect(getDayLabels()).toEqual([
      'day 4 after session',
      'session day',
      'before session',
    ]);
  });

  test('counts from a follow-up session', async () => {
    await openTimeline({ appointments: [TOUCH_UP] });

    expect(getDayLabels()).toEqual([
      'day 2 after session',
      'day 3 after session',
      'session day',
    ]);
  });

  test('has no day labels without a session date', async () => {
    await openTimeline({ pieces: [{ ...PIECE, sessionDate: undefined }] });

    expect(getDayLabels()).toEqual([]);
  });
});

describe('photo', () => {
  test('a new date moves it in the timeline', async () => {
    await openTimeline();

    await pressPhotoAction('Edit date and caption');
    await pickDate('Taken on', '2027-02-21');
    await pressButton('Save');

    expect(getDayLabels()).toEqual([
      'day 3 after session',
      'day 1 after session',
      'session day',
    ]);
  });

  test('shows an edited caption', async () => {
    await openTimeline();

    await pressPhotoAction('Edit date and caption');
    await typeText('Caption', 'No more itching');
    await pressButton('Save');

    expect(screen.getByText('No more itching')).toBeVisible();
  });

  test('a blank caption removes the stored one', async () => {
    await openTimeline();

    await pressPhotoAction('Edit date and caption');
    await typeText('Caption', '  ');
    await pressButton('Save');

    expect(screen.queryByText('Starting to flake')).toBeNull();
    expect(screen.getByText('27 February')).toBeVisible();
  });

  test('shares the full image', async () => {
    const services = await openTimeline();

    await pressPhotoAction('Share photo');

    expect(await readSharedFiles(services)).toEqual(['third.jpg']);
  });

  test('explains why a missing file is not shared', async () => {
    const { fileStore, shareSheet } = await openTimeline();
    await fileStore.deletePath(`${fileStore.imageDirectory}/third.jpg`);

    await pressPhotoAction('Share photo');

    expect(
      getNotice('1 image is missing from this phone and can’t be shared.'),
    ).toBeOnTheScreen();
    expect(shareSheet.requests).toEqual([]);
  });

  test('deleting it deletes both of its files', async () => {
    const services = await openTimeline({ photos: PHOTOS.slice(0, 2) });

    await pressPhotoAction('Delete photo');
    await pressButton('Delete');

    expect(await listImageFiles(services)).toEqual([
      'second.jpg',
      'second-thumbnail.jpg',
    ]);
  });

  test('a failed deletion keeps the record and its files', async () => {
    const services = await openTimeline();
    failNextWrite(services);

    await pressPhotoAction('Delete photo');
    await pressButton('Delete');

    expect((await readStoredData(services)).photos).toHaveLength(3);
    expect(await listImageFiles(services)).toHaveLength(6);
  });
});

describe('viewer', () => {
  test('opens at the pressed photo', async () => {
    await openTimeline();

    await pressButton('Open photo of 23 February');

    expect(screen.getByRole('heading', { name: '2 of 3' })).toBeVisible();
    expect(screen.getByText('23 February · day 3 after session')).toBeVisible();
  });

  test('a double tap on Share opens one share sheet', async () => {
    const { shareSheet } = await openTimeline();
    await pressButton('Open photo of 23 February');

    const shareButton = screen.getByRole('button', { name: 'Share' });
    await act(async () => {
      fireEvent.press(shareButton);
      fireEvent.press(shareButton);
    });

    expect(shareSheet.requests).toHaveLength(1);
  });
});

describe('piece', () => {
  test('is marked healed', async () => {
    const services = await openPiece();

    await pressButton('Mark as healed');

    expect((await readStoredData(services)).pieces[0].healedAt).toMatch(
      /^2027-03-01T09:00/,
    );
  });

  test('is marked as still healing', async () => {
    const services = await openTimeline({
      pieces: [{ ...PIECE, healedAt: NOW }],
    });

    await pressMenuItem('Mark as still healing');

    expect((await readStoredData(services)).pieces).toEqual([PIECE]);
  });

  test('opens its latest session', async () => {
    await openTimeline({ appointments: [TOUCH_UP] });

    await pressMenuItem('Open latest session');

    expect(screen.getByRole('heading', { name: 'Touch-up' })).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Mandala shoulder, 3 photos' }),
    ).toBeVisible();
  });

  test('states what a deletion affects', async () => {
    await openTimeline({ plans: [createPlan({ pieceId: PIECE.id })] });

    await pressMenuItem('Delete');

    expect(
      screen.getByText(/also deletes its 3 photos and 1 aftercare plan\./),
    ).toBeOnTheScreen();
  });

  test('deleting it leaves no file and returns to the gallery', async () => {
    const services = await openTimeline();

    await pressMenuItem('Delete');
    await pressButton('Delete');

    expect(await listImageFiles(services)).toEqual([]);
    expect(screen.getByText('No tattoos yet')).toBeVisible();
  });
});
