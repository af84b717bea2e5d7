import { createSlice } from '@reduxjs/toolkit';
import { requestLocation } from './locationSlice';
import { filtersChanged } from './searchSlice';

/** The persisted part of a search. */
interface SearchPreferencesState {
  radiusKm: number | null;
  hasRequestedLocation: boolean;
}

const initialState: SearchPreferencesState = { radiusKm: null, hasRequestedLocation: false };

export const searchPreferencesSlice = createSlice({
  name: 'searchPreferences',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(filtersChanged, (state, { payload: { radiusKm } }) => {
      if (radiusKm !== undefined) state.radiusKm = radiusKm;
    });
    builder.addCase(requestLocation.fulfilled, (state) => {
      state.hasRequestedLocation = true;
    });
  },
});
