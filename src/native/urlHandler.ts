import { Linking } from 'react-native';
import type { UrlHandler } from '../types/deviceAdapters';

export const urlHandler: UrlHandler = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
