import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setDeviceLocale } from '../support/deviceLocale';
import {
  createBookedClass,
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { pressButton } from '../support/interactions';
import { renderAppAs, setCurrentTime } from '../support/renderApp';

async function openClass(yogaClass, student?) {
  return renderAppAs(student ?? (await createTestStudent()), `classes/${yogaClass.id}`);
}

async function openBookedClass(fields = {}) {
  const { student, yogaClass } = await createBookedClass(fields);
  return openClass(yogaClass, student);
}

describe('Class Detail', () => {
  it("shows 02:30 for a Kolkata class whose time falls in New York's clock change", async () => {
    setDeviceLocale({ timeZone: 'America/New_York' });
    await setCurrentTime(new Date('2027-03-01T12:00Z'));

    await openClass(
      await createTestClass({ startsAt: '2027-03-13T21:00:00Z', timeZone: 'Asia/Kolkata' }),
    );

    expect(await screen.findByText('02:30 – 03:30')).toBeOnTheScreen();
    expect(screen.getByText('16:00 – 17:00')).toBeOnTheScreen();
  });

  it("opens Directions in the platform's map app", async () => {
    const device = await openClass(
      await createTestClass({ title: 'Hatha (outdoors)', lat: 38.7, lng: -9.1 }),
    );

    await pressButton('Directions');

    expect(device.state.openedUrls).toEqual([
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=38.700000,-9.100000',
        android: 'geo:0,0?q=38.700000,-9.100000(Hatha%20%28outdoors%29)',
      }),
    ]);
  });

  it('hides the meeting link from a student with no booking', async () => {
    await openClass(await createTestClass({ format: 'online' }));

    expect(await screen.findByText('Shown once your booking is confirmed')).toBeOnTheScreen();
  });

  it('opens the meeting link for a confirmed student', async () => {
    const device = await openBookedClass({ format: 'online' });

    await pressButton('Join');

    expect(device.state.openedUrls).toEqual(['https://meet.example.com/hatha']);
  });

  it('shows a disabled "Full" button when no seat is free', async () => {
    const yogaClass = await createTestClass({ capacity: 1 });
    await createTestBooking(yogaClass);

    await openClass(yogaClass);

    expect(await screen.findByRole('button', { name: 'Full' })).toBeDisabled();
  });

  it('confirms a cash booking as "pay at class"', async () => {
    await openClass(await createTestClass({ priceMinor: 1800 }));

    await pressButton('Book');
    await pressButton('Confirm booking');

    expect(await screen.findByText('pay at class')).toBeOnTheScreen();
  });

  it('shows the new price instead of booking when the price has changed', async () => {
    const teacher = await createTestTeacher();
    const yogaClass = await createTestClass({ teacher });
    await openClass(yogaClass);
    await screen.findByText('No payment needed');
    await teacher.api.patch(`/classes/${yogaClass.id}`, { priceMinor: 2500 });

    await pressButton('Book');

    expect(await screen.findByText(/The price has changed/)).toBeOnTheScreen();
    expect(await screen.findByText('€25.00')).toBeOnTheScreen();
  });

  it('frees the seat when the student cancels before the cutoff', async () => {
    await openBookedClass();

    await pressButton('Cancel');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('0/10 enrolled')).toBeOnTheScreen();
  });

  it('opens once when its card is pressed twice', async () => {
    await createTestClass();
    renderAppAs(await createTestStudent());
    const card = await screen.findByRole('button', { name: /Golden Hour Hatha/ });

    fireEvent.press(card);
    fireEvent.press(card);
    await screen.findByText('0/10 enrolled');
    await pressButton('Back');

    expect(await screen.findByText('Find your practice')).toBeOnTheScreen();
  });

  it('says that an unknown class is unavailable', async () => {
    await openClass({ id: randomUUID() });

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  });
});
