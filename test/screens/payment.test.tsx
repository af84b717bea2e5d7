import { screen, waitFor } from '@testing-library/react-native';
import { createTestClass, createTestStudent, createTestTeacher } from '../support/factories';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { openHub } from '../support/navigation';
import {
  createPaidBooking,
  createPaidClass,
  createPendingBooking,
  DECLINED_CARD,
  submitProviderPage,
} from '../support/paymentFactories';
import { renderAppAs } from '../support/renderApp';
import { runControlAction } from '../support/testServer';

async function openDeclinedBooking() {
  const { yogaClass } = await createPaidClass();
  const { student, booking, checkoutUrl } = await createPendingBooking(yogaClass);
  await submitProviderPage(checkoutUrl, DECLINED_CARD);
  return { device: renderAppAs(student, `bookings/${booking.id}`), checkoutUrl };
}

describe('paying', () => {
  it('preselects the method that the student used last', async () => {
    const { teacher, yogaClass } = await createPaidClass();
    const { student } = await createPaidBooking(yogaClass, 'paypal');
    const nextClass = await createTestClass({
      teacher,
      priceMinor: 1800,
      paymentMethods: ['card', 'paypal'],
    });
    renderAppAs(student, `classes/${nextClass.id}`);

    await pressButton('Book');

    expect(await screen.findByRole('radio', { name: 'PayPal' })).toBeChecked();
  });

  it('shows the confirmation when the return link starts the app', async () => {
    const { student, booking } = await createPaidBooking((await createPaidClass()).yogaClass);

    renderAppAs(student, `bookings/${booking.id}`);

    expect(await screen.findByText('Total paid')).toBeOnTheScreen();
  });

  it('reopens the checkout on retry after a declined card', async () => {
    const { device, checkoutUrl } = await openDeclinedBooking();

    await pressButton('Try again');

    expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen();
    expect(device.state.openedUrls).toEqual([checkoutUrl]);
  });

  it('confirms the booking when the student switches to cash after a declined card', async () => {
    await openDeclinedBooking();

    await pressButton('Choose another method');
    await pressControl('radio', 'Cash');
    await pressButton('Confirm booking');

    expect(await screen.findByText('Bring to class')).toBeOnTheScreen();
  });

  it('shows "Payment failed" and takes no seat during a provider outage', async () => {
    const { teacher, yogaClass } = await createPaidClass();
    await runControlAction('start-provider-outage');
    renderAppAs(await createTestStudent(), `classes/${yogaClass.id}`);

    await pressButton('Book');
    await pressButton('Pay €18.00');

    expect(await screen.findByRole('heading', { name: 'Payment failed' })).toBeOnTheScreen();
    expect((await teacher.api.get(`/classes/${yogaClass.id}`)).enrolledCount).toBe(0);
  });

  it('resumes a pending booking from the hub', async () => {
    const { student, checkoutUrl } = await createPendingBooking(
      (await createPaidClass()).yogaClass,
    );
    const device = await openHub(student);

    await pressButton('Finish payment');
    await pressButton('Return to checkout');

    await waitFor(() => expect(device.state.openedUrls).toEqual([checkoutUrl]));
  });

  it('abandons a pending booking from Class Detail', async () => {
    const { yogaClass } = await createPaidClass();
    renderAppAs((await createPendingBooking(yogaClass)).student, `classes/${yogaClass.id}`);
    await pressButton('Finish payment');

    await pressButton('Cancel booking');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('This booking was cancelled')).toBeOnTheScreen();
  });
});

describe('payout setup', () => {
  it('shows card as ready on returning from Stripe', async () => {
    const device = renderAppAs(await createTestTeacher(), 'payouts');
    await pressButton('Set up card payments');
    await pressButton('Continue to Stripe');
    await screen.findByText('Stripe setup isn’t finished');

    await submitProviderPage(device.state.openedUrls[0]);
    device.setAppState('active');

    expect(await screen.findByText('ready')).toBeOnTheScreen();
  });

  it('shows a cash setting that was changed on another device', async () => {
    const teacher = await createTestTeacher();
    const device = renderAppAs(teacher, 'payouts');
    await screen.findByRole('switch', { name: 'Cash', checked: true });

    await teacher.api.patch('/me/teacher-profile', { acceptsCash: false });
    device.setAppState('active');

    expect(await screen.findByRole('switch', { name: 'Cash', checked: false })).toBeOnTheScreen();
  });

  it('saves a PayPal email in lower case', async () => {
    renderAppAs(await createTestTeacher(), 'payouts');
    await pressButton('Add PayPal email');

    await enterText('PayPal email', ' Ines@Example.com');
    await pressButton('Save email');

    expect(await screen.findByText('ines@example.com')).toBeOnTheScreen();
  });
});
