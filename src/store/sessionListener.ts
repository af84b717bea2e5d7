import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { api } from '../services/api/generatedApi';
import type { TokenStorage } from '../types/deviceAdapters';
import { sessionExpired, sessionRestored, signedIn, signedOut } from './sessionSlice';

/** Syncs the keychain and the API cache with the session. */
export function createSessionListener(tokenStorage: TokenStorage): Middleware {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    type: REMEMBER_REHYDRATED,
    effect: async (_action, { dispatch }) => {
      // An unreadable keychain entry, as after a restore to another device, means signing in again.
      dispatch(sessionRestored(await tokenStorage.readToken().catch(() => null)));
    },
  });
  startListening({
    actionCreator: signedIn,
    effect: (action) => tokenStorage.writeToken(action.payload),
  });
  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    effect: () => tokenStorage.deleteToken(),
  });
  startListening({
    matcher: isAnyOf(signedIn, signedOut, sessionExpired),
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });
  return middleware;
}
