import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { calendar } from './calendar';

jest.mock('react-native-calendar-events');

const EVENT = {
  title: 'Hatha',
  startsAt: '2027-06-12T07:00:00.000Z',
  endsAt: '2027-06-12T08:00:00.000Z',
  location: 'Lisbon',
  notes: 'With Inés',
};

describe('calendar', () => {
  afterEach(() => CalendarEvents.saveEvent.mockReset());

  it.each([
    ['authorized', true],
    ['denied', false],
    ['restricted', false],
    ['undetermined', false],
  ])('treats the permission status %s as %s', async (status, expectedAccess) => {
    CalendarEvents.requestPermissions.mockResolvedValue(status);

    expect(await calendar.requestAccess()).toBe(expectedAccess);
  });

  it('treats a cancelled permission request as a denial', async () => {
    CalendarEvents.requestPermissions.mockRejectedValue(new Error('Request was cancelled'));

    expect(await calendar.requestAccess()).toBe(false);
  });

  it("creates an event in iOS's default calendar, or in a writable one on Android", async () => {
    CalendarEvents.findCalendars.mockResolvedValue([
      { id: '1', isPrimary: true, allowsModifications: false },
      { id: '7', allowsModifications: true },
    ]);

    await calendar.saveEvent(EVENT);

    const [, details] = CalendarEvents.saveEvent.mock.lastCall;
    expect(details.calendarId).toBe(Platform.select({ ios: undefined, android: '7' }));
  });

  it('updates an event by its id', async () => {
    await calendar.saveEvent(EVENT, 'event-1');

    expect(CalendarEvents.saveEvent).toHaveBeenLastCalledWith('Hatha', {
      id: 'event-1',
      startDate: EVENT.startsAt,
      endDate: EVENT.endsAt,
      location: 'Lisbon',
      notes: 'With Inés',
      description: 'With Inés',
    });
  });

  it('rejects when no calendar is writable', async () => {
    CalendarEvents.findCalendars.mockResolvedValue([]);
    CalendarEvents.saveEvent.mockRejectedValue(new Error('No calendar has been set'));

    await expect(calendar.saveEvent(EVENT)).rejects.toThrow(
      Platform.select({ ios: 'No calendar has been set', android: 'no writable calendar' }),
    );
  });

  it('reports an event that the user deleted as missing', async () => {
    CalendarEvents.findEventById.mockResolvedValue(null);

    expect(await calendar.hasEvent('event-1')).toBe(false);
  });
});
