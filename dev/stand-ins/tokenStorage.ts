import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStorage } from '../../src/types/deviceAdapters';

const TOKEN_KEY = 'preview.token';

export const tokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
