import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { networkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('networkStatus', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    networkStatus.subscribeToStatus(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected });

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });

  it('refreshes the status on returning to the foreground', () => {
    networkStatus.subscribeToStatus(jest.fn());
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
