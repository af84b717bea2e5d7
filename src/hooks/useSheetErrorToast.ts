import { useEffect, useRef } from 'react';
import { showErrorToast } from '../components/common/Toast';
import type { RequestError } from '../services/api/errorMessages';

/** Returns a function that shows `error` in a toast if the sheet was dismissed during its request. */
export function useSheetErrorToast(isVisible: boolean): (error: RequestError) => void {
  const isVisibleRef = useRef(isVisible);

  useEffect(() => {
    isVisibleRef.current = isVisible;
    return () => {
      isVisibleRef.current = false;
    };
  }, [isVisible]);

  return (error) => {
    if (!isVisibleRef.current) showErrorToast('That didn’t go through', error);
  };
}
