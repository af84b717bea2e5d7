import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import type { DeviceCalendar } from '../types/deviceAdapters';

/** iOS has a default calendar. Android would use id 1, which may be read-only or absent. */
async function findCalendarId(): Promise<string | undefined> {
  if (Platform.OS === 'ios') return undefined;
  const calendars = (await CalendarEvents.findCalendars()).filter(
    ({ allowsModifications }) => allowsModifications,
  );
  const selectedCalendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!selectedCalendar) throw new Error('The device has no writable calendar');
  return selectedCalendar.id;
}

export const calendar: DeviceCalendar = {
  hasAccess: async () => (await CalendarEvents.checkPermissions()) === 'authorized',
  async requestAccess() {
    // iOS reports some denials as a rejection.
    return (await CalendarEvents.requestPermissions().catch(() => 'denied')) === 'authorized';
  },
  hasEvent: async (eventId) => Boolean(await CalendarEvents.findEventById(eventId)),
  async saveEvent({ title, startsAt, endsAt, location, notes }, eventId) {
    return CalendarEvents.saveEvent(title, {
      ...(eventId ? { id: eventId } : { calendarId: await findCalendarId() }),
      startDate: startsAt,
      endDate: endsAt,
      location,
      // iOS reads `notes`, Android `description`.
      notes,
      description: notes,
    });
  },
  async removeEvent(eventId) {
    await CalendarEvents.removeEvent(eventId);
  },
};
