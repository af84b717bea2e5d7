import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CurrentUserContext } from '../contexts/CurrentUserContext';
import { useAdapters } from '../contexts/EnvironmentContext';
import { LaunchScreen } from '../screens/LaunchScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { useGetMeQuery } from '../services/api/generatedApi';
import { useAppSelector } from '../store/hooks';
import { BackgroundSubscriptions } from './BackgroundSubscriptions';
import { usePendingLink, type PendingLink } from './deepLinks';
import { MainNavigator } from './MainNavigator';
import { SignInNavigator } from './SignInNavigator';

function SignedInRoot({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  const { data: user, error, isFetching, refetch } = useGetMeQuery();
  if (!user) {
    return (
      <LaunchScreen failure={error && !isFetching ? { error, onRetry: refetch } : undefined} />
    );
  }
  return (
    <CurrentUserContext value={user}>
      <MainNavigator pendingLink={pendingLink} />
      <BackgroundSubscriptions />
    </CurrentUserContext>
  );
}

function SessionRoot({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  const sessionStatus = useAppSelector((state) => state.session.status);
  if (sessionStatus === 'restoring') return <LaunchScreen />;
  if (sessionStatus === 'signedIn') return <SignedInRoot pendingLink={pendingLink} />;
  return <SignInNavigator />;
}

export function RootNavigator(): ReactElement {
  const { crashReporter } = useAdapters();
  // Held outside the boundary, so that recovering does not reopen the link that launched the app.
  const pendingLink = usePendingLink();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={(error) => crashReporter.reportError(error)}
    >
      <SessionRoot pendingLink={pendingLink} />
    </ErrorBoundary>
  );
}
