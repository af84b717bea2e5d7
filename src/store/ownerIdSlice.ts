import { createSlice } from '@reduxjs/toolkit';
import { api } from '../services/api/generatedApi';

/** The id of the user whose state is persisted on this device. */
export const ownerIdSlice = createSlice({
  name: 'ownerId',
  initialState: (): string | null => null,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.getMe.matchFulfilled, (_state, action) => action.payload.id);
  },
});
