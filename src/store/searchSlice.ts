import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '../services/api/generatedApi';
import type { ClassFilters } from '../types/classFilters';

/** What Discover and the map search for. */
interface SearchState {
  text: string;
  /** The filters that the user has set since launch. */
  filters: Partial<ClassFilters>;
  /** Null searches around the device, or else the home city. */
  city: Place | null;
}

const initialState: SearchState = { text: '', filters: {}, city: null };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchTextChanged(state, { payload: text }: PayloadAction<string>) {
      state.text = text;
    },
    filtersChanged(state, { payload: changes }: PayloadAction<Partial<ClassFilters>>) {
      Object.assign(state.filters, changes);
    },
    citySelected(state, { payload: city }: PayloadAction<Place | null>) {
      state.city = city;
    },
  },
});

export const { searchTextChanged, filtersChanged, citySelected } = searchSlice.actions;
