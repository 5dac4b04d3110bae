import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each([
  [[], {}],
  [['/cache/a.jpg'], { url: 'file:///cache/a.jpg' }],
  [
    ['/cache/a.jpg', '/cache/b.jpg'],
    { urls: ['file:///cache/a.jpg', 'file:///cache/b.jpg'] },
  ],
])('passes filePaths %j as %j', async (filePaths, expectedOptions) => {
  await shareSheet.openShareSheet({ message: 'Fern', filePaths });

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Fern',
    failOnCancel: false,
    ...expectedOptions,
  });
});
