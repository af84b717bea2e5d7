import { useEffect } from 'react';
import { useAdapters } from '../../contexts/EnvironmentContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRegisterDeviceTokenMutation } from '../../services/api/generatedApi';

/** Registers the device's push token for the session, and again each time the network returns. */
export function usePushRegistration(): void {
  const { pushTokenSource } = useAdapters();
  const isOnline = useIsOnline();
  const [registerDeviceToken] = useRegisterDeviceTokenMutation();

  useEffect(() => {
    if (!isOnline) return;
    void pushTokenSource.getPushToken().then((body) => body && registerDeviceToken({ body }));
  }, [isOnline, pushTokenSource, registerDeviceToken]);
}
