import { formatFileSize } from './backupMessages';

test.each([
  [900, '0.1 MB'],
  [48_240_000, '48.2 MB'],
  [100_000_000, '100 MB'],
  [2_400_000_000, '2.4 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
