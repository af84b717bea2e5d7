import { combineSlices, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { api } from '../services/api/generatedApi';
import { calendarSlice } from './calendarSlice';
import { locationSlice } from './locationSlice';
import { messageDraftsSlice } from './messageDraftsSlice';
import { ownerIdSlice } from './ownerIdSlice';
import { searchPreferencesSlice } from './searchPreferencesSlice';
import { searchSlice } from './searchSlice';
import { sendQueueSlice } from './sendQueueSlice';
import { sessionSlice, signedOut } from './sessionSlice';

const combinedReducer = combineSlices(
  api,
  sessionSlice,
  ownerIdSlice,
  locationSlice,
  searchSlice,
  searchPreferencesSlice,
  sendQueueSlice,
  messageDraftsSlice,
  calendarSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** The slices that are saved on the device. */
export const PERSISTED_KEYS: (keyof RootState)[] = [
  'api',
  'ownerId',
  'calendar',
  'searchPreferences',
  'sendQueue',
  'messageDrafts',
];

/** An expired session keeps the user's slices, in case the same user signs in again. */
function isOwnerChange(state: RootState, action: UnknownAction): boolean {
  if (signedOut.match(action)) return true;
  return api.endpoints.getMe.matchFulfilled(action) && action.payload.id !== state.ownerId;
}

function isRehydration(action: UnknownAction): action is PayloadAction<RootState> {
  return action.type === REMEMBER_REHYDRATED;
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && isRehydration(action)) {
    // Of the API state only results are saved. Its `config` holds the current network status.
    return { ...action.payload, api: { ...state.api, queries: action.payload.api.queries } };
  }
  if (state && isOwnerChange(state, action)) {
    return combinedReducer({ api: state.api, session: state.session }, action);
  }
  return combinedReducer(state, action);
}
