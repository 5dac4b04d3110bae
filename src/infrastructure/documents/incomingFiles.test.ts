import { Linking, Platform } from 'react-native';
import { fileStore } from '../fileStore';
import { createIncomingFiles } from './incomingFiles';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/Documents' }));
jest.mock('../fileStore', () => ({
  fileStore: require('../../../test/fakes/fakeFileStore').createFakeFileStore(),
}));

async function collectFiles(incomingFiles) {
  const files = [];
  incomingFiles.subscribeToFiles(file => files.push(file));
  await Linking.getInitialURL();
  return files;
}

beforeEach(() => {
  fileStore.files.clear();
  Linking.getInitialURL.mockResolvedValue(null);
});

test('reports nothing after an ordinary launch', async () => {
  expect(await collectFiles(createIncomingFiles())).toEqual([]);
});

test('holds a url event until there is a subscriber', async () => {
  const incomingFiles = createIncomingFiles();
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

  emitUrlEvent({ url: 'content://messenger/1' });

  expect(await collectFiles(incomingFiles)).toHaveLength(1);
});

test('moves the initial file out of the Inbox directory on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  fileStore.files.set('/Inbox/my session.json', Buffer.from('{}'));
  Linking.getInitialURL.mockResolvedValue('file:///Inbox/my%20session.json');
  const [file] = await collectFiles(createIncomingFiles());

  const path = await file.copyToCache();

  expect([...fileStore.files.keys()]).toEqual([path]);
});

test('copies the undecoded content URI and keeps the original on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  fileStore.files.set('content://files/raw%3A7', Buffer.from('{}'));
  Linking.getInitialURL.mockResolvedValue('content://files/raw%3A7');
  const [file] = await collectFiles(createIncomingFiles());

  const path = await file.copyToCache();

  expect([...fileStore.files.keys()]).toEqual([
    'content://files/raw%3A7',
    path,
  ]);
});

test('deletes the files that remain in the Inbox directory', async () => {
  await fileStore.createDirectory('/Documents/Inbox');
  await fileStore.writeText('/Documents/Inbox/session.json', '{}');

  await createIncomingFiles().deleteUnreadFiles();

  expect(fileStore.files.size).toBe(0);
});
