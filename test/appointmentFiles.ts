import { act } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pressButton } from './interactions';
import { flushPromises } from './launchStore';

export function readFixtureText(fileName) {
  return readFileSync(join(__dirname, 'fixtures/v1', fileName), 'utf8');
}

/** Has the title, start and duration of `createAppointment`. */
export function createFile(fields = {}) {
  return {
    title: 'Fern forearm',
    startAt: '2027-03-10T13:00:00.000Z',
    durationMin: 180,
    counterpartName: 'Studio North',
    uid: 'shared-uid',
    revisionNumber: 0,
    status: 'planned',
    ...fields,
  };
}

export function createFileText(fields = {}) {
  return JSON.stringify({
    type: 'tattoo-appointment',
    v: 1,
    ...createFile(fields),
  });
}

export async function pickFile(services, content) {
  services.documentPicker.queueDocument(content);
  await pressButton('Import file');
}

export async function openFileFromOtherApp(services, content) {
  services.incomingFiles.openFile(content);
  await act(flushPromises);
}

export function readSharedText({ fileStore, shareSheet }) {
  return fileStore.readText(shareSheet.requests.at(-1).filePaths[0]);
}
