import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ICAL from 'ical.js';
import { createBookedClass, createTestClass, createTestStudent } from '../support/factories';
import { pressButton, pressControl } from '../support/interactions';
import { navigateToSettings } from '../support/navigation';
import { closeAppAfterSaving, renderApp, renderAppAs } from '../support/renderApp';
import { runControlAction } from '../support/testServer';

async function openBookedClass(fields = {}) {
  const { teacher, student, yogaClass } = await createBookedClass(fields);
  const device = renderAppAs(student, `classes/${yogaClass.id}`);
  return { device, teacher, classPath: `/classes/${yogaClass.id}` };
}

function listEventStarts(device) {
  return Array.from(device.adapters.calendar.eventsById.values(), (event) => event.startsAt);
}

async function addToCalendar() {
  await pressButton('Add to calendar');
  await screen.findByText('In your calendar');
}

function parseEvent(file) {
  return new ICAL.Event(ICAL.Component.fromString(file.content).getFirstSubcomponent('vevent'));
}

describe('device calendar', () => {
  it('contains one event after two presses', async () => {
    const { device } = await openBookedClass();

    const button = await screen.findByRole('button', { name: 'Add to calendar' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('In your calendar');

    expect(listEventStarts(device)).toEqual(['2027-06-12T07:00:00.000Z']);
  });

  it('contains one event, at the latest time, after the class has moved twice', async () => {
    const { device, teacher, classPath } = await openBookedClass();
    await addToCalendar();
    await pressButton('Back');

    for (const startsAt of ['2027-06-13T07:00:00.000Z', '2027-06-14T09:00:00.000Z']) {
      await teacher.api.patch(classPath, { startsAt });
      await runControlAction('run-due-jobs');

      await waitFor(() => expect(listEventStarts(device)).toEqual([startsAt]));
    }
  });

  it('removes the event of a class that was cancelled while the app was closed', async () => {
    const { device, teacher, classPath } = await openBookedClass();
    await addToCalendar();
    await closeAppAfterSaving('calendar', 'Golden Hour Hatha');
    await teacher.api.post(`${classPath}/cancel`, { reason: 'Storm warning' });

    device.adapters.urlHandler.getInitialUrl = async () => null;
    renderApp(device);

    await waitFor(() => expect(listEventStarts(device)).toEqual([]));
  });

  it('removes the event when the student cancels the booking', async () => {
    const { device } = await openBookedClass();
    await addToCalendar();

    await pressButton('Cancel');
    await pressButton('Yes, cancel it');

    await waitFor(() => expect(listEventStarts(device)).toEqual([]));
  });

  it('adds a class that is booked with auto-add on', async () => {
    const yogaClass = await createTestClass();
    const device = renderAppAs(await createTestStudent());
    await navigateToSettings();
    await pressControl('switch', 'Calendar auto-add');

    device.receiveUrl(`tadasa://classes/${yogaClass.id}`);
    await pressButton('Book');

    await waitFor(() => expect(listEventStarts(device)).toEqual([yogaClass.startsAt]));
  });
});

describe('calendar file', () => {
  async function openClassWithoutAccess(fields = {}) {
    const scenario = await openBookedClass(fields);
    scenario.device.state.hasCalendarAccess = false;
    await pressButton('Add to calendar');
    await screen.findByText('Calendar access is off');
    return scenario;
  }

  it('keeps one UID with a rising SEQUENCE when the class moves twice', async () => {
    const { device, teacher, classPath } = await openClassWithoutAccess();
    await pressButton('Export calendar file');

    for (const day of [13, 14]) {
      await teacher.api.patch(classPath, { startsAt: `2027-06-${day}T07:00:00Z` });
      device.setAppState('active');
      await screen.findByText(new RegExp(`day ${day} June`));
      await pressButton('Export calendar file');
    }

    const [first, second, third] = device.state.sharedFiles.map(parseEvent);
    expect([second.uid, third.uid]).toEqual([first.uid, first.uid]);
    expect([second.sequence, third.sequence]).toEqual([first.sequence + 1, first.sequence + 2]);
  });

  it('keeps punctuation and Japanese text intact in lines of at most 75 octets', async () => {
    const title = `Yin; Yang, \\ ${'ヨガ'.repeat(30)}`;
    const { device } = await openClassWithoutAccess({ title });

    await pressButton('Export calendar file');

    const [file] = device.state.sharedFiles;
    expect(parseEvent(file).summary).toBe(title);
    expect(file.content.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });
});
