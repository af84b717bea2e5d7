import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarEvent } from '../types/deviceAdapters';

export interface CalendarEntry {
  classId: string;
  /** Null once the user has deleted the event in the calendar app. Auto-add does not restore it. */
  eventId: string | null;
  /** What was last written, so that the user's own edits stay until the class changes. */
  event: CalendarEvent;
  /** An event is removed with the booking that it was added for. */
  isBooked: boolean;
}

interface CalendarState {
  isAutoAddEnabled: boolean;
  entries: CalendarEntry[];
}

const initialState: CalendarState = { isAutoAddEnabled: false, entries: [] };

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    autoAddChanged(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isAutoAddEnabled = isEnabled;
    },
    entrySaved(state, { payload: entry }: PayloadAction<CalendarEntry>) {
      state.entries = [...state.entries.filter(({ classId }) => classId !== entry.classId), entry];
    },
    entryRemoved(state, { payload: classId }: PayloadAction<string>) {
      state.entries = state.entries.filter((entry) => entry.classId !== classId);
    },
  },
  selectors: {
    selectCalendarEntry: (state, classId: string) =>
      state.entries.find((entry) => entry.classId === classId),
  },
});

export const { autoAddChanged, entrySaved, entryRemoved } = calendarSlice.actions;
export const { selectCalendarEntry } = calendarSlice.selectors;
