import { Mutex } from 'async-mutex';
import { shallowEqual } from 'react-redux';
import { entryRemoved, entrySaved, selectCalendarEntry } from '../../store/calendarSlice';
import type { AppThunk } from '../../store/createAppStore';
import type { ClassDetail } from '../api/generatedApi';
import { createCalendarEvent } from './calendarEvent';

/** Two overlapping writes for one class would each create an event. */
const calendarMutex = new Mutex();

function hasConfirmedBooking({ myBooking }: ClassDetail): boolean {
  return myBooking !== null && myBooking.status !== 'pending_payment';
}

/** Rejects when the calendar cannot be written. Does nothing when the event already exists. */
export function addCalendarEvent(yogaClass: ClassDetail): AppThunk {
  return (dispatch, getState, { adapters: { calendar } }) =>
    calendarMutex.runExclusive(async () => {
      const entry = selectCalendarEntry(getState(), yogaClass.id);
      if (entry?.eventId && (await calendar.hasEvent(entry.eventId))) return;
      const event = createCalendarEvent(yogaClass);
      const eventId = await calendar.saveEvent(event);
      dispatch(
        entrySaved({
          classId: yogaClass.id,
          eventId,
          event,
          isBooked: hasConfirmedBooking(yogaClass),
        }),
      );
    });
}

function updateCalendarEvent(yogaClass: ClassDetail): AppThunk {
  return (dispatch, getState, { adapters: { calendar } }) =>
    calendarMutex.runExclusive(async () => {
      const entry = selectCalendarEntry(getState(), yogaClass.id);
      if (!entry?.eventId) return;
      const event = createCalendarEvent(yogaClass);
      const hasChanged = !shallowEqual(event, entry.event);
      // Revoked access is worth reporting only when there is a change to write.
      const canVerify = hasChanged || (await calendar.hasAccess());
      const isDeleted = canVerify && !(await calendar.hasEvent(entry.eventId));
      if (hasChanged && !isDeleted) await calendar.saveEvent(event, entry.eventId);
      const eventId = isDeleted ? null : entry.eventId;
      dispatch(entrySaved({ ...entry, eventId, event, isBooked: hasConfirmedBooking(yogaClass) }));
    });
}

export function removeCalendarEvent(classId: string): AppThunk {
  return (dispatch, getState, { adapters: { calendar } }) =>
    calendarMutex.runExclusive(async () => {
      const eventId = selectCalendarEntry(getState(), classId)?.eventId;
      if (eventId && (await calendar.hasEvent(eventId))) await calendar.removeEvent(eventId);
      dispatch(entryRemoved(classId));
    });
}

/** Adds, updates or removes the calendar event of `yogaClass`. */
export function syncCalendarEvent(yogaClass: ClassDetail): AppThunk {
  return async (dispatch, getState) => {
    const { id, status } = yogaClass;
    const entry = selectCalendarEntry(getState(), id);
    const isBooked = hasConfirmedBooking(yogaClass);
    if (!entry) {
      const isAutoAddDue =
        getState().calendar.isAutoAddEnabled && isBooked && status === 'published';
      if (isAutoAddDue) await dispatch(addCalendarEvent(yogaClass));
    } else if (status === 'cancelled' || (entry.isBooked && !isBooked)) {
      await dispatch(removeCalendarEvent(id));
    } else if (status === 'completed') {
      dispatch(entryRemoved(id));
    } else {
      await dispatch(updateCalendarEvent(yogaClass));
    }
  };
}
