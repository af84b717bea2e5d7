import type { CalendarEvent, DeviceCalendar } from '../../src/types/deviceAdapters';

export function createMemoryCalendar(
  isAccessGranted: () => boolean,
): DeviceCalendar & { eventsById: Map<string, CalendarEvent> } {
  const eventsById = new Map<string, CalendarEvent>();
  let lastEventNumber = 0;

  function runWithAccess<Result>(operation: () => Result): Promise<Result> {
    return isAccessGranted()
      ? Promise.resolve(operation())
      : Promise.reject(new Error('Calendar access is denied'));
  }

  return {
    eventsById,
    hasAccess: () => Promise.resolve(isAccessGranted()),
    requestAccess: () => Promise.resolve(isAccessGranted()),
    hasEvent: (eventId) => runWithAccess(() => eventsById.has(eventId)),
    saveEvent: (event, eventId = String(++lastEventNumber)) =>
      runWithAccess(() => {
        eventsById.set(eventId, event);
        return eventId;
      }),
    removeEvent: (eventId) => runWithAccess(() => void eventsById.delete(eventId)),
  };
}
