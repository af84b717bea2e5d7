import ICAL from 'ical.js';
import type { CalendarEvent, SharedFile } from '../../types/deviceAdapters';
import { getClassEnd } from '../../utils/classTime';
import type { ClassDetail } from '../api/generatedApi';

// RFC 5545 allows 75 octets a line, and ical.js does not count a continuation's leading space.
ICAL.foldLength = 74;

export function createCalendarEvent(yogaClass: ClassDetail): CalendarEvent {
  const { title, teacher, description, address, meetingUrl } = yogaClass;
  return {
    title,
    startsAt: yogaClass.startsAt,
    endsAt: getClassEnd(yogaClass).toISOString(),
    location: address ?? meetingUrl ?? '',
    notes: [`With ${teacher.displayName}`, description].filter(Boolean).join('\n\n'),
  };
}

/** A stable UID and a rising SEQUENCE make a calendar replace an earlier import. */
export function createCalendarFile(yogaClass: ClassDetail): SharedFile {
  const { title, startsAt, endsAt, location, notes } = createCalendarEvent(yogaClass);
  const convertToUtcTime = (instant: string): ICAL.Time =>
    ICAL.Time.fromJSDate(new Date(instant), true);

  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', `${yogaClass.id}@tadasa`);
  event.addPropertyWithValue('sequence', yogaClass.revision);
  event.addPropertyWithValue('dtstamp', convertToUtcTime(yogaClass.updatedAt));
  event.addPropertyWithValue('dtstart', convertToUtcTime(startsAt));
  event.addPropertyWithValue('dtend', convertToUtcTime(endsAt));
  event.addPropertyWithValue('summary', title);
  event.addPropertyWithValue('location', location);
  event.addPropertyWithValue('description', notes);

  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Tadasa//Tadasa//EN');
  calendar.addSubcomponent(event);
  // ical.js escapes a line feed in text but not a carriage return, which could start a property.
  const content = `${calendar.toString().replace(/\r(?!\n)/g, '')}\r\n`;
  return { name: 'tadasa-class.ics', mimeType: 'text/calendar', content };
}
