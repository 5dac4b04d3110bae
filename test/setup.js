const { format } = require('node:util');

require('react-native-reanimated').setUpTests();
jest.mock('@gorhom/bottom-sheet', () => require('./fakes/fakeBottomSheet'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** From react-native-notifier and react-native-draggable-flatlist; remove each when its library stops using the API. */
const LIBRARY_WARNING_PATTERN =
  /(SafeAreaView|InteractionManager) has been deprecated/;

const DEFAULT_TIME_ZONE = process.env.TZ;

let consoleMessages;

beforeEach(() => {
  jest.clearAllMocks();
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values)),
      );
  }
});

afterEach(() => {
  global.setTimeZone(DEFAULT_TIME_ZONE);
  const unexpectedMessages = consoleMessages.filter(
    message => !LIBRARY_WARNING_PATTERN.test(message),
  );
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages[0]}`);
  }
});
