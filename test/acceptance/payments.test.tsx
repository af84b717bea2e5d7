import { screen } from '@testing-library/react-native';
import { createTestStudent } from '../support/factories';
import { enterText, pressButton } from '../support/interactions';
import {
  createPaidBooking,
  createPaidClass,
  submitProviderPage,
  TEST_CARD,
} from '../support/paymentFactories';
import { advanceTime, renderAppAs } from '../support/renderApp';
import { runControlAction } from '../support/testServer';

async function startCardCheckout(yogaClass) {
  const device = renderAppAs(await createTestStudent(), `classes/${yogaClass.id}`);
  await pressButton('Book');
  await pressButton('Pay €18.00');
  await screen.findByText('Waiting for payment');
  return device;
}

async function listPushRecipients(type: string) {
  await runControlAction('run-due-jobs');
  const pushes = await runControlAction('list-pushes');
  return pushes
    .filter((push) => push.type === type)
    .map((push) => push.userId)
    .sort();
}

it('acceptance check 5: the test card confirms the booking and notifies the teacher', async () => {
  const { teacher, yogaClass } = await createPaidClass();
  const device = await startCardCheckout(yogaClass);

  await submitProviderPage(device.state.openedUrls[0], TEST_CARD);

  expect(await screen.findByText('paid')).toBeOnTheScreen();
  expect(screen.getByText('confirmed')).toBeOnTheScreen();
  expect(await listPushRecipients('payment_received')).toContain(teacher.id);
});

it('acceptance check 6: an abandoned checkout frees the seat after 15 minutes', async () => {
  const { yogaClass } = await createPaidClass();
  await startCardCheckout(yogaClass);

  await advanceTime({ minutes: 15, seconds: 5 });

  expect(await screen.findByText('Your booking expired')).toBeOnTheScreen();
  await pressButton('Book again');
  expect(await screen.findByText('0/10 enrolled')).toBeOnTheScreen();
});

it('acceptance check 9: cancelling a class refunds and notifies its three paid students', async () => {
  const { teacher, yogaClass } = await createPaidClass();
  const paidBookings = await Promise.all([1, 2, 3].map(() => createPaidBooking(yogaClass)));
  renderAppAs(teacher, `classes/${yogaClass.id}`);
  await pressButton('Enrollments');

  await pressButton('Cancel class');
  await enterText('Reason', 'Storm warning');
  await pressButton('Cancel class');

  await screen.findByText('You cancelled this class');
  expect(await listPushRecipients('class_cancelled')).toEqual(
    paidBookings.map(({ student }) => student.id).sort(),
  );
  for (const { student, booking } of paidBookings) {
    expect(await student.api.get(`/bookings/${booking.id}`)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refunded',
    });
  }
});
