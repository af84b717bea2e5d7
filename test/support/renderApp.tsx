import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { milliseconds, type Duration } from 'date-fns';
import { createRef } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createTestDevice } from './testDevice';
import { getServerUrl, runControlAction } from './testServer';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// With an empty Jest cache, a test also waits for React Native's lazy modules to be compiled.
configure({ asyncUtilTimeout: 40_000 });

// An unmounted app leaves timers behind, such as cache evictions. They must not outlive the file.
let hasFileEnded = false;
const { setTimeout: setNodeTimeout } = globalThis;
globalThis.setTimeout = (callback, delayMs, ...callbackArguments) =>
  setNodeTimeout(() => hasFileEnded || callback(...callbackArguments), delayMs).unref();
afterAll(() => {
  hasFileEnded = true;
});

beforeEach(async () => {
  // The server answers whenever it is ready, so updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  axios.interceptors.request.clear();
  await AsyncStorage.clear();
  await runControlAction('reset');
});

/** Holds each matching request of the app until `operation` settles. Returns the undo function. */
export function delayRequests(isMatch, operation) {
  const interceptorId = axios.interceptors.request.use(async (config) => {
    if (isMatch(config)) await operation();
    return config;
  });
  return () => axios.interceptors.request.eject(interceptorId);
}

/** Fails each matching request of the app as a lost connection does. Returns the undo function. */
export function failRequests(isMatch, code = AxiosError.ERR_NETWORK) {
  return delayRequests(isMatch, () => Promise.reject(new AxiosError('Simulated failure', code)));
}

/** An unmounted app's store still receives late responses. Like an ended process, it saves none. */
function createStateStorage(isRunning: () => boolean) {
  return {
    getItem: AsyncStorage.getItem,
    setItem: async (key, value) => isRunning() && AsyncStorage.setItem(key, value),
  };
}

/** Renders the whole app against the real server, and returns its device. */
export function renderApp(device = createTestDevice()) {
  failRequests(() => !device.state.isOnline);
  const rootRef = createRef();
  device.adapters.stateStorage = createStateStorage(() => rootRef.current !== null);
  render(
    <View ref={rootRef}>
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <App apiUrl={getServerUrl()} adapters={device.adapters} />
      </SafeAreaProvider>
    </View>,
  );
  return device;
}

/** `linkPath` launches the app from a link, such as `classes/<id>`. */
export function renderAppAs({ token }, linkPath?: string) {
  return renderApp(createTestDevice({ token, initialUrl: linkPath && `tadasa://${linkPath}` }));
}

/** Sets the clocks of the device and the server, and runs the jobs that are then due. */
export async function setCurrentTime(time: Date) {
  jest.setSystemTime(time);
  await runControlAction('set-time', { time });
  await runControlAction('run-due-jobs');
}

export function advanceTime(duration: Duration) {
  return setCurrentTime(new Date(Date.now() + milliseconds(duration)));
}

/** Ends the app once the persisted slice `sliceName` contains `expectedText`. */
export async function closeAppAfterSaving(sliceName: string, expectedText: string) {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`tadasa.v1.${sliceName}`)).toContain(expectedText),
  );
  screen.unmount();
}
