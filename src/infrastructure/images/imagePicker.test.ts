import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { imagePicker } from './imagePicker';

jest.mock('react-native-fs', () => ({
  exists: async () => true,
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test.each([
  [2, 2],
  [undefined, 0],
])('passes a selection limit of %s as %i', async (limit, selectionLimit) => {
  await imagePicker.pickImages('library', limit);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    selectionLimit,
  });
});

test.each([
  [
    { assets: [{ uri: 'file:///tmp/line%20art.png', type: 'image/png' }] },
    { files: [{ path: '/tmp/line art.png', mimeType: 'image/png' }] },
  ],
  [{ didCancel: true }, { files: [] }],
  [{ errorCode: 'permission' }, { files: [], refusal: 'denied' }],
  [{ errorCode: 'camera_unavailable' }, { files: [], refusal: 'unavailable' }],
])('converts the response %j', async (response, expected) => {
  launchCamera.mockResolvedValueOnce(response);

  expect(await imagePicker.pickImages('camera')).toEqual(expected);
});

test('rejects with the message of any other error', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(imagePicker.pickImages('library')).rejects.toThrow(
    'Unsupported file type',
  );
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('on iOS, does not open a camera that is %s', async (status, refusal) => {
  request.mockResolvedValueOnce(status);

  expect(await imagePicker.pickImages('camera')).toEqual({
    files: [],
    refusal,
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('on Android, opens the camera without a permission request', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await imagePicker.pickImages('camera');

  expect(request).not.toHaveBeenCalled();
  expect(launchCamera).toHaveBeenCalledTimes(1);
});

test('on iOS, deletes the picked files', async () => {
  await imagePicker.deletePickedFiles([{ path: '/tmp/picked.jpg' }]);

  expect(RNFS.unlink.mock.calls).toEqual([['/tmp/picked.jpg']]);
});

test('on Android, also deletes the copies that the picker does not report', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const names = [
    'rn_image_picker_lib_temp_1.jpg',
    'rn_image_picker_lib_temp_2.jpg',
    'other.jpg',
  ];
  RNFS.readDir.mockResolvedValueOnce(
    names.map(name => ({ name, path: `/cache/${name}` })),
  );

  await imagePicker.deletePickedFiles([{ path: `/cache/${names[0]}` }]);

  expect(RNFS.unlink.mock.calls).toEqual([
    ['/cache/rn_image_picker_lib_temp_1.jpg'],
    ['/cache/rn_image_picker_lib_temp_2.jpg'],
  ]);
});
