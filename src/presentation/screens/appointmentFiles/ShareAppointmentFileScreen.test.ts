import { screen } from '@testing-library/react-native';
import {
  openFileFromOtherApp,
  readSharedText,
} from '../../../../test/appointmentFiles';
import { createAppointment, createClient } from '../../../../test/factories';
import {
  getNotice,
  pressButton,
  typeText,
} from '../../../../test/interactions';
import { readStoredData } from '../../../../test/launchStore';
import { renderApp } from '../../../../test/renderApp';

async function openShareScreen(settings) {
  const client = createClient({
    name: 'Secret Name',
    contactNote: 'Secret number',
    notes: 'Secret allergy',
  });
  const appointment = createAppointment({
    uid: 'shared-uid',
    clientId: client.id,
    counterpartName: 'Secret Name',
    location: 'Front room',
    notes: 'Eat before',
    privateNotes: 'Secret stencil',
    priceMinorUnits: 45600,
    depositMinorUnits: 7800,
    depositStatus: 'paid',
    currencyCode: 'EUR',
  });
  const services = await renderApp({
    data: {
      settings: {
        role: 'artist',
        displayName: 'Studio North',
        aftercareInstructions: 'Keep it dry',
        ...settings,
      },
      clients: [client],
      appointments: [appointment],
    },
  });
  await pressButton(/^Fern forearm, /);
  await pressButton('Share as file');
  return services;
}

test('shows what will be sent', async () => {
  await openShareScreen();

  for (const text of [
    'From Studio North',
    'Front room',
    'Shared notes',
    'Eat before',
    'Keep it dry',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.queryByText(/Secret/)).toBeNull();
});

test('the appointment file contains only the shared fields', async () => {
  const services = await openShareScreen();

  await pressButton('Share file');

  expect(JSON.parse(await readSharedText(services))).toEqual({
    type: 'tattoo-appointment',
    v: 1,
    title: 'Fern forearm',
    startAt: '2027-03-10T14:00:00+01:00',
    durationMin: 180,
    location: 'Front room',
    counterpartName: 'Studio North',
    notes: 'Eat before',
    uid: 'shared-uid',
    revisionNumber: 0,
    status: 'planned',
    aftercareInstructions: 'Keep it dry',
  });
});

test('the calendar file contains no private text or amount', async () => {
  const services = await openShareScreen();

  await pressButton(/^They don’t have Stipple/);

  const text = await readSharedText(services);
  expect(text).toContain('DESCRIPTION:Eat before');
  expect(text).not.toMatch(/Secret|456|78|EUR/);
});

test('shares the file without a message', async () => {
  const { shareSheet } = await openShareScreen();

  await pressButton('Share file');

  expect(shareSheet.requests).toEqual([
    {
      filePaths: [
        expect.stringMatching(/\/tattoo-appointment-2027-03-10\.json$/),
      ],
      mimeType: 'application/json',
    },
  ]);
});

test('a client’s file has no aftercare instructions', async () => {
  const services = await openShareScreen({ role: 'client' });

  await pressButton('Share file');

  expect(await readSharedText(services)).not.toContain('Keep it dry');
});

test('shares nothing until the sender has a name', async () => {
  const { shareSheet } = await openShareScreen({ displayName: undefined });

  await pressButton('Share file');

  expect(screen.getByText(/^Enter your name/)).toBeVisible();
  expect(shareSheet.requests).toEqual([]);
});

test('the entered name is sent and becomes the display name', async () => {
  const services = await openShareScreen({ displayName: undefined });
  await typeText('Your name', ' Mara ');

  await pressButton('Share file');

  expect(JSON.parse(await readSharedText(services)).counterpartName).toBe(
    'Mara',
  );
  expect((await readStoredData(services)).settings.displayName).toBe('Mara');
});

test('a failed share shows a notice', async () => {
  const { shareSheet } = await openShareScreen();
  shareSheet.openShareSheet.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Share file');

  expect(getNotice(/^Couldn’t share the file/)).toBeOnTheScreen();
});

test('a file that returns to its sender has nothing to change', async () => {
  const services = await openShareScreen();
  await pressButton('Share file');

  await openFileFromOtherApp(services, await readSharedText(services));

  expect(screen.getByText('You already have this session')).toBeVisible();
});
