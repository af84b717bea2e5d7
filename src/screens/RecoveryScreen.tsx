import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { LabelButton } from '../components/common/LabelButton';
import { Screen } from '../components/common/Screen';
import { StateView } from '../components/common/StateView';
import { useIsOnline } from '../hooks/useIsOnline';
import { api } from '../services/api/generatedApi';
import { useAppDispatch } from '../store/hooks';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  function restartApp(): void {
    // A cached response may be what failed to render. Offline, nothing could replace it.
    if (isOnline) dispatch(api.util.resetApiState());
    resetErrorBoundary();
  }

  return (
    <Screen>
      <StateView
        illustration={{ icon: 'warning-outline', tone: 'accent' }}
        title="Something went wrong"
        message="Your bookings and messages are safe. Restart to continue."
      >
        <LabelButton label="Restart Tadasa" icon="refresh" onPress={restartApp} />
      </StateView>
    </Screen>
  );
}
