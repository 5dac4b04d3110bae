import { screen } from '@testing-library/react-native';
import { readStoredRecords } from '../archives';
import { V1_DATA } from '../fixtures/v1/expectedData';
import { openTab, pressButton, typeText } from '../interactions';
import { readStoredData } from '../launchStore';
import { renderApp } from '../renderApp';

async function deleteAllData() {
  await openTab('Settings');
  await pressButton(/^Delete all data/);
  await typeText('Type “DELETE” to confirm', 'DELETE');
  await pressButton('Delete everything');
}

async function exportBackup({ documentPicker }) {
  await openTab('Settings');
  await pressButton(/^Export backup/);
  await pressButton('Save file');
  await pressButton('Done');
  return documentPicker.savedDocuments[0].bytes;
}

async function restoreBackup({ documentPicker }, bytes) {
  documentPicker.queueDocument(bytes);
  await pressButton(/^Import backup/);
  await pressButton('Restore backup');
  await pressButton('Replace and restore');
}

async function readDeviceState(services) {
  return {
    settings: (await readStoredData(services)).settings,
    records: await readStoredRecords(services),
    reminders: services.reminderScheduler.getPendingReminders(),
  };
}

test.each([
  ['Appointments', 'No sessions yet'],
  ['Clients', 'No clients yet'],
  ['Ideas', 'No ideas yet'],
  ['Aftercare', 'Nothing healing right now'],
  ['Gallery', 'No tattoos yet'],
])('check 12: after deleting all data, %s is empty', async (tabName, title) => {
  await renderApp({ data: V1_DATA });

  await deleteAllData();
  await openTab(tabName);

  expect(screen.getByText(title)).toBeVisible();
});

test('check 12: after deleting all data, no reminders remain', async () => {
  const services = await renderApp({ data: V1_DATA });

  await deleteAllData();

  expect(services.reminderScheduler.getFireTimes()).toEqual([]);
  expect((await readStoredData(services)).reminders).toEqual([]);
});

test('export, delete all and restore give equal settings, records, image bytes and reminders', async () => {
  const services = await renderApp({ data: V1_DATA });
  const bytes = await exportBackup(services);
  const expectedState = await readDeviceState(services);
  await deleteAllData();

  await restoreBackup(services, bytes);

  expect(await readDeviceState(services)).toEqual(expectedState);
});

test('restoring over identical data keeps settings, records, image bytes and reminders', async () => {
  const services = await renderApp({ data: V1_DATA });
  const bytes = await exportBackup(services);
  const expectedState = await readDeviceState(services);

  await restoreBackup(services, bytes);

  expect(screen.getByRole('heading', { name: 'Appointments' })).toBeVisible();
  expect(await readDeviceState(services)).toEqual(expectedState);
});
