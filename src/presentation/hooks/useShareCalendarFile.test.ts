import { createAppointment } from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openSession() {
  const services = await renderApp({
    data: { appointments: [createAppointment()] },
  });
  await pressButton(/^Fern forearm, /);
  return services;
}

test('Add to calendar shares an .ics file', async () => {
  const { shareSheet } = await openSession();

  await pressButton('Add to calendar');

  expect(shareSheet.requests).toEqual([
    {
      filePaths: [
        expect.stringMatching(/\/tattoo-appointment-2027-03-10\.ics$/),
      ],
      mimeType: 'text/calendar',
    },
  ]);
});

test('a second tap is ignored while the share sheet is open', async () => {
  const { shareSheet } = await openSession();
  shareSheet.openShareSheet.mockReturnValueOnce(new Promise(() => {}));

  await pressButton('Add to calendar');
  await pressButton('Add to calendar');

  expect(shareSheet.openShareSheet).toHaveBeenCalledTimes(1);
});
