import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    path: '/cache/resized',
    width: 1536,
    height: 2048,
  })),
}));

function resizeOnPlatform(platform, mimeType) {
  jest.replaceProperty(Platform, 'OS', platform);
  return imageResizer.resizeImage(
    { path: '/tmp/my photo', mimeType },
    { maxEdgePx: 2048, jpegQuality: 80 },
  );
}

test('only scales down, and keeps no metadata', async () => {
  await resizeOnPlatform('ios', 'image/jpg');

  expect(NativeImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/my%20photo',
    2048,
    2048,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test.each([
  ['android', 'image/png', 'PNG', 'image/png'],
  ['android', 'image/webp', 'PNG', 'image/png'],
  ['android', 'image/heic', 'JPEG', 'image/jpeg'],
  ['ios', 'image/png', 'JPEG', 'image/jpeg'],
])(
  'on %s, encodes %s as %s',
  async (platform, sourceType, format, mimeType) => {
    const image = await resizeOnPlatform(platform, sourceType);

    expect(NativeImageResizer.createResizedImage.mock.lastCall[3]).toBe(format);
    expect(image).toEqual({
      path: '/cache/resized',
      mimeType,
      width: 1536,
      height: 2048,
    });
  },
);
