import { createAsyncThunk, createSlice, isFulfilled, isPending } from '@reduxjs/toolkit';
import type { AppEnvironment } from '../contexts/EnvironmentContext';
import type { PositionResult } from '../types/deviceAdapters';
import type { GeoPoint } from '../types/map';

interface LocationState {
  /** The outcome of the last attempt. */
  status: PositionResult['status'] | 'unknown';
  isLocating: boolean;
  point: GeoPoint | null;
}

const initialState: LocationState = { status: 'unknown', isLocating: false, point: null };

const createAppThunk = createAsyncThunk.withTypes<{ extra: AppEnvironment }>();

export const requestLocation = createAppThunk('location/request', (_argument, { extra }) =>
  extra.adapters.locationProvider.requestPosition(),
);

export const refreshLocation = createAppThunk('location/refresh', (_argument, { extra }) =>
  extra.adapters.locationProvider.readPosition(),
);

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isPending(requestLocation, refreshLocation), (state) => {
      state.isLocating = true;
    });
    builder.addMatcher(isFulfilled(requestLocation, refreshLocation), (state, { payload }) => {
      state.isLocating = false;
      state.status = payload.status;
      // After a failure the last known point is still the best one.
      if (payload.status === 'located') state.point = payload.point;
      if (payload.status === 'denied') state.point = null;
    });
  },
});
