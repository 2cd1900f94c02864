// Settings for every Jest test file.

import { configureGlobal } from 'fast-check';
import { Platform } from 'react-native';

// The preset reports version 1000, for which the stack navigator uses a deprecated API.
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86, patch: 3 });

configureGlobal({ seed: 20_270_111, numRuns: 100 });

// React Native reports defects such as a missing key or an update outside `act` through the console.
beforeEach(() => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  const messages = [console.error, console.warn].flatMap(
    (method) => jest.mocked(method).mock.calls,
  );
  jest.mocked(console.error).mockRestore();
  jest.mocked(console.warn).mockRestore();
  expect(messages).toEqual([]);
});
