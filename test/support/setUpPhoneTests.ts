import { format } from 'node:util';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// The query cache's garbage collection timers would keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const consoleMessages = [];

beforeEach(() => {
  // The app updates from timers and background sync, as on a phone, so tests wait for results.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
