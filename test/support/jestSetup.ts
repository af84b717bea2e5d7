import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { setDeviceLocale } from './deviceLocale';
import { TEST_START_TIME } from './testServer';

// Each library's own mock of its native module.
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** Everything but Date: requests to the server need real timers. */
const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME, advanceTimers: true, doNotFake: REAL_TIMER_APIS });
  setDeviceLocale();
});

afterEach(() => jest.useRealTimers());
