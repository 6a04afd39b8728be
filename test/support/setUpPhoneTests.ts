import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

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
