import { convertUriToPath } from './fileUris';

test.each([
  ['file:///tmp/my%20file%2520.json', '/tmp/my file%20.json'],
  ['content://provider/document%3A12', 'content://provider/document%3A12'],
])('converts %s to %s', (uri, expectedPath) => {
  expect(convertUriToPath(uri)).toBe(expectedPath);
});
