import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { locationProvider } from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

function failPosition(code: number) {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ ...ERROR_CODES, code }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 38.7, longitude: -9.1 } }),
  );
});

describe('locationProvider', () => {
  it('returns the point when the permission is granted', async () => {
    expect(await locationProvider.requestPosition()).toEqual({
      status: 'located',
      point: { lat: 38.7, lng: -9.1 },
    });
  });

  it('returns denied when the permission is refused', async () => {
    if (Platform.OS === 'android') PermissionsAndroid.check.mockResolvedValue(false);
    else failPosition(ERROR_CODES.PERMISSION_DENIED);

    expect(await locationProvider.requestPosition()).toEqual({ status: 'denied' });
  });

  it.each(['POSITION_UNAVAILABLE', 'TIMEOUT'])('returns failed on %s', async (codeName) => {
    failPosition(ERROR_CODES[codeName]);

    expect(await locationProvider.requestPosition()).toEqual({ status: 'failed' });
  });

  it('requests approximate location on Android only', async () => {
    await locationProvider.requestPosition();

    expect(PermissionsAndroid.request.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['android.permission.ACCESS_COARSE_LOCATION']] }),
    );
  });

  it('leaves the prompt to the library on iOS only', async () => {
    await locationProvider.requestPosition();

    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({
        skipPermissionRequests: Platform.OS === 'android',
        authorizationLevel: 'whenInUse',
      }),
    );
  });

  it('shows no Android prompt in readPosition', async () => {
    await locationProvider.readPosition();

    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });
});
