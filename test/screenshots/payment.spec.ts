import { addMinutes } from 'date-fns';
import { clickButton, openApp, test } from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import { createTestStudent, createTestTeacher } from '../support/factories';
import {
  createPaidBooking,
  createPaidClass,
  createPendingBooking,
  DECLINED_CARD,
  submitProviderPage,
} from '../support/paymentFactories';
import { SEASIDE_CLASS } from '../support/sampleContent';
import { runControlAction } from '../support/testServer';

test('the payment sheet', async ({ page }) => {
  const { yogaClass } = await createPaidClass(SEASIDE_CLASS);
  await openApp(page, await createTestStudent(), `classes/${yogaClass.id}`);
  await clickButton(page, 'Book');
  await captureScreen(page, 'payment-sheet', 'How would you like to pay?');
});

test('a card payment that is declined and expires', async ({ page }) => {
  const { yogaClass } = await createPaidClass(SEASIDE_CLASS);
  const { student, booking, checkoutUrl } = await createPendingBooking(yogaClass);
  await openApp(page, student, `classes/${yogaClass.id}`);
  await captureScreen(page, 'class-detail-pending', 'Finish payment');
  await clickButton(page, 'Finish payment');
  await captureScreen(page, 'payment-waiting', 'Waiting for payment');

  await submitProviderPage(checkoutUrl, DECLINED_CARD);
  await captureScreen(page, 'payment-failed', 'Choose another method');

  await runControlAction('set-time', { time: addMinutes(booking.paymentDeadline, 1) });
  await runControlAction('run-due-jobs');
  await captureScreen(page, 'payment-expired', 'Your booking expired');
});

test('a paid booking', async ({ page }) => {
  const { student, booking } = await createPaidBooking(
    (await createPaidClass(SEASIDE_CLASS)).yogaClass,
  );
  await openApp(page, student, `bookings/${booking.id}`);
  await captureScreen(page, 'confirmation-card', 'Total paid');
});

test('payout setup', async ({ page }) => {
  await openApp(page, await createTestTeacher(), 'payouts');
  await captureScreen(page, 'payouts', 'Through Stripe');
  await clickButton(page, 'Set up card payments');
  await captureScreen(page, 'payouts-card', 'Get paid by card');
  await clickButton(page, 'Close sheet');
  await clickButton(page, 'Add PayPal email');
  await captureScreen(page, 'payouts-paypal', 'Get paid with PayPal');
});
