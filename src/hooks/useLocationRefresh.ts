import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshLocation } from '../store/locationSlice';

/** Once the user has answered the prompt, reads the position at launch and on each return to the app. */
export function useLocationRefresh(): void {
  const dispatch = useAppDispatch();
  const shouldRefresh = useAppSelector(
    (state) => state.api.config.focused && state.searchPreferences.hasRequestedLocation,
  );
  useEffect(() => {
    if (shouldRefresh) void dispatch(refreshLocation());
  }, [shouldRefresh, dispatch]);
}
