import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  /** Persisted in the keychain only. */
  token: string | null;
}

const initialState: SessionState = { status: 'restoring', token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, { payload: token }: PayloadAction<string | null>): SessionState => ({
      status: token ? 'signedIn' : 'signedOut',
      token,
    }),
    signedIn: (_state, { payload: token }: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      token,
    }),
    signedOut: (): SessionState => ({ status: 'signedOut', token: null }),
    sessionExpired: (): SessionState => ({ status: 'expired', token: null }),
  },
});

export const { sessionRestored, signedIn, signedOut, sessionExpired } = sessionSlice.actions;
