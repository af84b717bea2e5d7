import { screen } from '@testing-library/react-native';
import {
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { enterText, pressButton, pressTab } from '../support/interactions';
import { advanceTime, failRequests, renderAppAs, setCurrentTime } from '../support/renderApp';

async function createBookedClass() {
  const [teacher, student] = [await createTestTeacher(), await createTestStudent()];
  const yogaClass = await createTestClass({ teacher, priceMinor: 1800 });
  const booking = await createTestBooking(yogaClass, { student });
  return { teacher, student, yogaClass, booking };
}

async function openHub(user) {
  renderAppAs(user);
  await pressTab('My Space');
}

async function openEnrollments({ teacher, yogaClass }) {
  renderAppAs(teacher, `classes/${yogaClass.id}`);
  await pressButton('Enrollments');
}

describe('student view', () => {
  it('lists a booking under Past once its class has ended', async () => {
    const { student } = await createBookedClass();
    await advanceTime({ days: 5 });

    await openHub(student);
    await screen.findByText('No upcoming bookings');
    await pressTab('Past');

    expect(await screen.findByText('Golden Hour Hatha')).toBeOnTheScreen();
  });

  it("shows the teacher's reason on a booking of a cancelled class", async () => {
    const { teacher, student, yogaClass } = await createBookedClass();
    await teacher.api.post(`/classes/${yogaClass.id}/cancel`, { reason: 'Storm warning' });

    await openHub(student);
    await pressTab('Past');

    expect(await screen.findByText('Inés cancelled: “Storm warning”')).toBeOnTheScreen();
  });

  it('loads the bookings on retry after a failed request', async () => {
    const { student } = await createBookedClass();
    const restoreRequests = failRequests(({ url }) => url === '/me/bookings');
    await openHub(student);
    await screen.findByText('We couldn’t load your bookings');
    restoreRequests();

    await pressButton('Try again');

    expect(await screen.findByText('pay at class')).toBeOnTheScreen();
  });
});

describe('Enrollments', () => {
  it('moves the amount to "received" when cash is marked', async () => {
    await openEnrollments(await createBookedClass());
    await screen.findByLabelText('€18 still to pay');

    await pressButton('Mark cash as received');

    expect(await screen.findByLabelText('€18 received')).toBeOnTheScreen();
  });

  it('records a no-show in one tap', async () => {
    const { teacher, student, yogaClass, booking } = await createBookedClass();
    await setCurrentTime(new Date(yogaClass.startsAt));
    await openEnrollments({ teacher, yogaClass });

    await pressButton('No-show: Maya Okafor');

    await screen.findByRole('button', { name: 'No-show: Maya Okafor', selected: true });
    expect((await student.api.get(`/bookings/${booking.id}`)).status).toBe('no_show');
  });

  it('requires a reason to cancel the class', async () => {
    await openEnrollments(await createBookedClass());
    await pressButton('Cancel class');

    await pressButton('Cancel class');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('cancels the class with the typed reason', async () => {
    await openEnrollments(await createBookedClass());
    await pressButton('Cancel class');

    await enterText('Reason', 'Storm warning');
    await pressButton('Cancel class');

    expect(await screen.findByText('You cancelled this class')).toBeOnTheScreen();
    expect(screen.getByText('Storm warning')).toBeOnTheScreen();
  });
});
