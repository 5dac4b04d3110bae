import { readFileSync, readdirSync } from 'node:fs';
import { typography } from '../src/presentation/theme';

const FONT_FILE_NAMES = [
  ...new Set(
    Object.values(typography).map(({ fontFamily }) => `${fontFamily}.ttf`),
  ),
].sort();

function findMatches(path, pattern) {
  return [...new Set(readFileSync(path, 'utf8').match(pattern))].sort();
}

test('Android bundles every font of the theme', () => {
  expect(readdirSync('android/app/src/main/assets/fonts').sort()).toEqual(
    FONT_FILE_NAMES,
  );
});

test('iOS bundles every font of the theme', () => {
  expect(
    findMatches(
      'ios/Stipple.xcodeproj/project.pbxproj',
      /[\w-]+\.ttf(?= in Resources)/g,
    ),
  ).toEqual(FONT_FILE_NAMES);
});

test('iOS registers every font of the theme', () => {
  expect(findMatches('ios/Stipple/Info.plist', /[\w-]+\.ttf/g)).toEqual(
    FONT_FILE_NAMES,
  );
});
