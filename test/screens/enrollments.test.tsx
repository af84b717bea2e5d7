import { screen } from '@testing-library/react-native';
import {
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { enterText, pressButton } from '../support/interactions';
import { dropNextResponse } from '../support/lostResponse';
import { renderAppAs } from '../support/renderApp';

async function openEnrollments() {
  const [teacher, student] = await Promise.all([createTestTeacher(), createTestStudent()]);
  const yogaClass = await createTestClass({ teacher, priceMinor: 1800 });
  const booking = await createTestBooking(yogaClass, { student });
  renderAppAs(teacher, `classes/${yogaClass.id}`);
  await pressButton('Enrollments');
  return { student, booking };
}

describe('Enrollments', () => {
  it('flags a first-time student', async () => {
    await openEnrollments();

    expect(await screen.findByText('first time')).toBeOnTheScreen();
  });

  it('removes a student with a reason', async () => {
    const { student, booking } = await openEnrollments();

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
    const { student } = await openEnrollments();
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
