import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../types/deviceAdapters';

const KEYCHAIN_OPTIONS = { service: 'app.tadasa.session' };
/** On iOS, a reinstall clears AsyncStorage but not the keychain. */
const INSTALL_MARKER_KEY = 'tadasa.installMarker';

export const tokenStorage: TokenStorage = {
  async readToken() {
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await Keychain.resetGenericPassword(KEYCHAIN_OPTIONS);
      return null;
    }
    const credentials = await Keychain.getGenericPassword(KEYCHAIN_OPTIONS);
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    await Keychain.setGenericPassword('session', token, {
      ...KEYCHAIN_OPTIONS,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },
  async deleteToken() {
    await Keychain.resetGenericPassword(KEYCHAIN_OPTIONS);
  },
};
