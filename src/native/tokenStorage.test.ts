import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: async (username, password) => (credentials = { username, password }),
    resetGenericPassword: async () => (credentials = false),
  };
});

describe('tokenStorage', () => {
  beforeEach(() => tokenStorage.writeToken('session-token'));

  it('reads the token that was written', async () => {
    expect(await tokenStorage.readToken()).toBe('session-token');
  });

  it('reads null after deletion', async () => {
    await tokenStorage.deleteToken();

    expect(await tokenStorage.readToken()).toBeNull();
  });

  it('erases a token that the keychain kept through a reinstall', async () => {
    await AsyncStorage.clear();

    expect(await tokenStorage.readToken()).toBeNull();
    expect(await Keychain.getGenericPassword()).toBe(false);
  });

  it('rejects when the keychain fails', async () => {
    Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));

    await expect(tokenStorage.readToken()).rejects.toThrow('Decryption failed');
  });
});
