import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createBookedClass } from '../support/factories';
import { enterText, pressButton } from '../support/interactions';
import { dropNextResponse } from '../support/lostResponse';
import { openEnrollments } from '../support/navigation';
import { setCurrentTime } from '../support/renderApp';

async function openCashEnrollments() {
  const bookedClass = await createBookedClass({ priceMinor: 1800 });
  await openEnrollments(bookedClass);
  return bookedClass;
}

describe('Enrollments', () => {
  it('moves the amount to "received" when cash is marked', async () => {
    await openCashEnrollments();
    await screen.findByLabelText('€18 still to pay');

    await pressButton('Mark cash as received');

    expect(await screen.findByLabelText('€18 received')).toBeOnTheScreen();
  });

  it('records a no-show in one tap', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass({ priceMinor: 1800 });
    await setCurrentTime(new Date(yogaClass.startsAt));
    await openEnrollments({ teacher, yogaClass });

    await pressButton('No-show: Maya Okafor');

    await screen.findByRole('button', { name: 'No-show: Maya Okafor', selected: true });
    expect((await student.api.get(`/bookings/${booking.id}`)).status).toBe('no_show');
  });

  it('requires a reason to cancel the class', async () => {
    await openCashEnrollments();
    await pressButton('Cancel class');

    await pressButton('Cancel class');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('cancels the class with the typed reason', async () => {
    await openCashEnrollments();
    await pressButton('Cancel class');

    await enterText('Reason', 'Storm warning');
    await pressButton('Cancel class');

    expect(await screen.findByText('You cancelled this class')).toBeOnTheScreen();
    expect(screen.getByText('Storm warning')).toBeOnTheScreen();
  });

  it('keeps the typed reason when the sheet is closed and opened again', async () => {
    await openCashEnrollments();
    await pressButton('Cancel class');
    await enterText('Reason', 'Storm warning');

    await pressButton('Close sheet');
    await waitFor(() => expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen());
    await pressButton('Cancel class');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Storm warning');
  });

  it('refetches the class on a pull', async () => {
    const { teacher, yogaClass } = await openCashEnrollments();
    await screen.findByLabelText('1/10 enrolled');
    await teacher.api.patch(`/classes/${yogaClass.id}`, { capacity: 20 });

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await screen.findByLabelText('1/20 enrolled')).toBeOnTheScreen();
  });

  it('flags a first-time student', async () => {
    await openCashEnrollments();

    expect(await screen.findByText('first time')).toBeOnTheScreen();
  });

  it('removes a student with a reason', async () => {
    const { student, booking } = await openCashEnrollments();

    await pressButton('Manage');
    await pressButton('Remove Maya Okafor');
    await enterText('Reason', 'Booked by mistake');
    await pressButton('Remove student');

    await screen.findByText('No students');
    expect(await student.api.get(`/bookings/${booking.id}`)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Booked by mistake',
    });
  });

  it('delivers an announcement once when it is retried after a lost response', async () => {
    const { student } = await openCashEnrollments();
    await pressButton('Announce');
    await enterText('Message', 'We meet at the north gate.');
    dropNextResponse(/announcements$/);
    await pressButton('Send to all');
    await screen.findByText(/Check your connection/);

    await pressButton('Send to all');

    await screen.findByText('Sent to 1 student');
    expect((await student.api.get('/me/conversations')).items).toMatchObject([
      { unreadCount: 1, lastMessage: { body: 'We meet at the north gate.' } },
    ]);
  });
});
