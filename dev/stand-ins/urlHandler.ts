import type { UrlHandler } from '../../src/types/deviceAdapters';

/** `phone.html#tadasa://…` stands for an incoming link. */
export const urlHandler: UrlHandler = {
  openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
  getInitialUrl: () => Promise.resolve(location.hash.slice(1) || null),
  subscribeToUrls(listener) {
    const reportUrl = (): void => listener(location.hash.slice(1));
    window.addEventListener('hashchange', reportUrl);
    return () => window.removeEventListener('hashchange', reportUrl);
  },
};
