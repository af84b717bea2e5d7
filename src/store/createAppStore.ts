import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { rememberEnhancer } from 'redux-remember';
import type { AppEnvironment } from '../contexts/EnvironmentContext';
import { api } from '../services/api/generatedApi';
import { calendarListener } from '../services/calendar/calendarListener';
import { parseOfflineCache, serializeOfflineCache } from './offlineCache';
import { PERSISTED_KEYS, rootReducer, type RootState } from './rootReducer';
import { createSessionListener } from './sessionListener';

const PERSISTENCE_OPTIONS = {
  // The number is the version of the persisted format. Raising it requires a migration.
  prefix: 'tadasa.v1.',
  // The default throttle reads the wall clock, and stops writing when that is set back.
  persistDebounce: 10,
  serialize: (state: unknown, key: string) =>
    key === api.reducerPath
      ? serializeOfflineCache(state as RootState['api'])
      : JSON.stringify(state),
  unserialize: (text: string, key: string): unknown =>
    key === api.reducerPath ? parseOfflineCache(text) : JSON.parse(text),
};

export type AppDispatch = ThunkDispatch<RootState, AppEnvironment, UnknownAction>;
export type AppThunk = ThunkAction<Promise<void>, RootState, AppEnvironment, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(environment: AppEnvironment): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: environment },
        // Both checks traverse every cached page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createSessionListener(environment.adapters.tokenStorage),
        calendarListener,
        api.middleware,
      ),
    // Prepended, so that the rehydration action passes through the middleware.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(environment.adapters.stateStorage, PERSISTED_KEYS, PERSISTENCE_OPTIONS),
      ),
  });
}
