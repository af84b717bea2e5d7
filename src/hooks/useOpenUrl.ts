import { useCallback } from 'react';
import { showToast } from '../components/common/Toast';
import { useAdapters } from '../contexts/EnvironmentContext';

/** Returns a function that opens a URL in another app, and shows a toast when none can. */
export function useOpenUrl(): (url: string) => void {
  const { urlHandler } = useAdapters();
  return useCallback(
    (url) => {
      urlHandler.openUrl(url).catch(() => {
        showToast('danger', 'We couldn’t open that link', 'No app on this phone can open it.');
      });
    },
    [urlHandler],
  );
}
