import { dropFile, shareSessionFile } from '../appointmentFiles';
import { captureScreen, scrollContent } from '../captureScreen';
import { getControl, openPreview, pressButton, test } from '../preview';

const NOTICE_DURATION_MS = 3000;

function dropSession(page, fields) {
  return dropFile(
    page,
    JSON.stringify({
      type: 'tattoo-appointment',
      v: 1,
      title: 'Fern forearm',
      startAt: '2027-06-12T13:00',
      durationMin: 180,
      location: '14 Canal Street',
      counterpartName: 'Studio North',
      notes: 'Eat before, and bring ID.',
      uid: 'shared-uid',
      revisionNumber: 2,
      aftercareInstructions: 'Leave the film on for three days.',
      ...fields,
    }),
  );
}

async function addSession(page) {
  await dropSession(page);
  await pressButton(page, 'Add to my sessions');
  await getControl(page, 'button', 'Share as file').waitFor();
  await page.clock.runFor(NOTICE_DURATION_MS);
}

for (const seed of ['client', 'artist', 'artist-longest']) {
  test(`share file: ${seed}`, async ({ page }) => {
    await openPreview(page, `seed=${seed}`);
    await pressButton(page, /^(Fern forearm|Second fern)/);
    await pressButton(page, 'Share as file');
    await captureScreen(page, `file-share-${seed}`);
    await scrollContent(page, 9000);
    await captureScreen(page, `file-share-${seed}-end`);
  });
}

test('share file: no display name', async ({ page }) => {
  await openPreview(page, 'seed=empty');
  await addSession(page);
  await pressButton(page, 'Share as file');
  await captureScreen(page, 'file-share-name');
  await pressButton(page, 'Share file');
  await captureScreen(page, 'file-share-name-invalid');
});

test('import file: new and invalid', async ({ page }) => {
  await openPreview(page, 'seed=empty&storage=failing');
  for (const [name, fields] of [
    ['invalid-version', { v: 2 }],
    ['invalid-start', { startAt: '2027-02-30T13:00:00+01:00' }],
    ['past', { startAt: '2025-06-14T13:00' }],
    ['new', {}],
  ]) {
    await dropSession(page, fields);
    await captureScreen(page, `file-import-${name}`);
  }
  await pressButton(page, 'Add to my sessions');
  await captureScreen(page, 'file-import-failed-save');
});

test('import file: matches', async ({ page }) => {
  await openPreview(page, 'seed=empty');
  await addSession(page);
  for (const [name, fields] of [
    ['identical', {}],
    ['moved', { startAt: '2027-06-19T11:00', revisionNumber: 3 }],
    ['cancelled', { status: 'cancelled', revisionNumber: 3 }],
    ['older', { durationMin: 120, revisionNumber: 1 }],
    ['already-imported', { location: 'Back room' }],
    ['overlap', { title: 'Swallow', uid: 'other-uid' }],
  ]) {
    await dropSession(page, fields);
    await captureScreen(page, `file-import-${name}`);
  }
});

test('import file: longest texts', async ({ page }) => {
  await openPreview(page, 'seed=client-longest');
  await pressButton(page, /^Fern forearm/);
  const file = JSON.parse(await shareSessionFile(page));
  await dropSession(page, {
    ...file,
    counterpartName: file.title,
    notes: file.location,
  });
  await captureScreen(page, 'file-import-longest');
  await scrollContent(page, 500);
  await captureScreen(page, 'file-import-longest-scrolled');
});

test('import file: before onboarding', async ({ page }) => {
  await openPreview(page, 'seed=fresh&notifications=denied');
  await dropSession(page);
  await captureScreen(page, 'file-import-onboarding');
  await pressButton(page, 'Add to my sessions');
  await captureScreen(page, 'file-import-onboarding-saved');
});
