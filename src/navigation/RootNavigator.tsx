import type { ReactElement } from 'react';
import { CurrentUserContext } from '../contexts/CurrentUserContext';
import { LaunchScreen } from '../screens/LaunchScreen';
import { useGetMeQuery } from '../services/api/generatedApi';
import { useAppSelector } from '../store/hooks';
import { usePendingLink, type PendingLink } from './deepLinks';
import { MainNavigator } from './MainNavigator';
import { SignInNavigator } from './SignInNavigator';

function SignedInRoot({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  const { data: user, error, isFetching, refetch } = useGetMeQuery();
  if (!user)
    return (
      <LaunchScreen failure={error && !isFetching ? { error, onRetry: refetch } : undefined} />
    );
  return (
    <CurrentUserContext value={user}>
      <MainNavigator pendingLink={pendingLink} />
    </CurrentUserContext>
  );
}

export function RootNavigator(): ReactElement {
  const sessionStatus = useAppSelector((state) => state.session.status);
  const pendingLink = usePendingLink();
  if (sessionStatus === 'restoring') return <LaunchScreen />;
  if (sessionStatus === 'signedIn') return <SignedInRoot pendingLink={pendingLink} />;
  return <SignInNavigator />;
}
