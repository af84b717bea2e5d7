import axios, { AxiosError } from 'axios';
import type { NetworkStatus } from '../../src/types/deviceAdapters';
import { isSettingEnabled } from './previewSettings';

function isOnline(): boolean {
  return navigator.onLine && !isSettingEnabled('offline');
}

// The Offline checkbox also fails requests, as airplane mode does.
axios.interceptors.request.use((config) => {
  if (!isOnline()) throw new AxiosError('The preview is offline', AxiosError.ERR_NETWORK);
  return config;
});

export const networkStatus: NetworkStatus = {
  subscribeToStatus(listener) {
    const controller = new AbortController();
    let wasOnline = isOnline();
    listener(wasOnline);
    const reportChange = (): void => {
      if (isOnline() === wasOnline) return;
      wasOnline = !wasOnline;
      listener(wasOnline);
    };
    for (const eventName of ['online', 'offline', 'storage']) {
      window.addEventListener(eventName, reportChange, { signal: controller.signal });
    }
    return () => controller.abort();
  },
};
