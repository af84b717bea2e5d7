import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';
import type { AppEnvironment } from '../contexts/EnvironmentContext';
import { api } from '../services/api/generatedApi';
import { PERSISTED_KEYS, rootReducer, type RootState } from './rootReducer';
import { createSessionListener } from './sessionListener';

const PERSISTENCE_OPTIONS = {
  // The number is the version of the persisted format. Raising it requires a migration.
  prefix: 'tadasa.v1.',
  // The default throttle reads the wall clock, and stops writing when that is set back.
  persistDebounce: 10,
};

export type AppDispatch = ThunkDispatch<RootState, AppEnvironment, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(environment: AppEnvironment): AppStore {
  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: environment },
        // Both checks traverse every cached page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSessionListener(environment.adapters.tokenStorage), api.middleware),
    // Prepended, so that the rehydration action passes through the middleware.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(AsyncStorage, PERSISTED_KEYS, PERSISTENCE_OPTIONS),
      ),
  });
}
