import { describe, expect, it } from 'vitest';
import { fetchBooking, fetchNotifications } from '../support/booking-factories.js';
import { ONLINE_CLASS_FIELDS } from '../support/class-factories.js';
import {
  createPaidBooking,
  createPendingBooking,
  DECLINED_CARD,
  postCheckout,
  submitProviderPage,
  submitWithoutCallbacks,
} from '../support/payment-factories.js';
import { cancelBooking } from '../support/requests.js';
import { advanceTime, anonymousApi, server } from '../support/test-server.js';

const { paypal, webhooks } = server.provider;

const SUCCESS_EVENT_BY_METHOD = {
  card: 'checkout.session.completed',
  paypal: 'PAYMENT.CAPTURE.COMPLETED',
};

/** The provider has the money, and `webhook` is its undelivered success event. */
async function createUnreportedPayment(paymentMethod) {
  const fixture = await createPendingBooking(paymentMethod, ONLINE_CLASS_FIELDS);
  const { returnUrl } = await submitWithoutCallbacks(fixture.url);
  if (paymentMethod === 'paypal') await paypal.setCaptureStatus(paypal.orders[0], 'COMPLETED');
  const webhook = webhooks.getLatest(SUCCESS_EVENT_BY_METHOD[paymentMethod]);
  return { ...fixture, returnUrl, webhook };
}

describe.each(['card', 'paypal'])('a %s success webhook', (paymentMethod) => {
  it('causes one transition when two copies and the return page arrive concurrently', async () => {
    const { teacher, webhook, returnUrl } = await createUnreportedPayment(paymentMethod);

    const statuses = await Promise.all([
      webhooks.deliver(webhook),
      webhooks.deliver(webhook),
      fetch(returnUrl).then(({ status }) => status),
    ]);

    expect(statuses).toEqual([204, 204, 200]);
    expect(await fetchNotifications(teacher, 'payment_received')).toHaveLength(1);
  });

  it('gets 400 and changes nothing when the signature is that of another body', async () => {
    const { student, booking, webhook } = await createUnreportedPayment(paymentMethod);
    const createSignatureHeaders = () => webhook.createSignatureHeaders('{}');

    expect(await webhooks.deliver({ ...webhook, createSignatureHeaders })).toBe(400);
    expect((await fetchBooking(student, booking)).status).toBe('pending_payment');
  });

  it('changes nothing when it is repeated after the refund', async () => {
    const { student, booking } = await createPaidBooking(paymentMethod);
    await cancelBooking(student, booking);
    await server.runDueJobs();

    await webhooks.deliver(webhooks.getLatest(SUCCESS_EVENT_BY_METHOD[paymentMethod]));

    const { rows } = await server.pool.query('SELECT status FROM payments');
    expect(rows).toEqual([{ status: 'refunded' }]);
    expect((await fetchBooking(student, booking)).paymentStatus).toBe('refunded');
  });
});

describe('a signed webhook', () => {
  it.each([
    ['card', 'account', (event) => (event.account = 'acct_other')],
    ['card', 'livemode', (event) => (event.livemode = true)],
    ['card', 'session', (event) => (event.data.object.id = 'cs_test_other')],
    ['card', 'amount', (event) => (event.data.object.amount_total = 100)],
    ['card', 'currency', (event) => (event.data.object.currency = 'usd')],
    ['card', 'payment_status', (event) => (event.data.object.payment_status = 'unpaid')],
    ['paypal', 'payee', (event) => (event.resource.payee.email_address = 'other@example.com')],
    ['paypal', 'order', (event) => (event.resource.supplementary_data.related_ids.order_id = 'X')],
    ['paypal', 'amount', (event) => (event.resource.amount.value = '1.00')],
    ['paypal', 'currency', (event) => (event.resource.amount.currency_code = 'USD')],
  ])('does not confirm a %s booking when its %s differs', async (method, _field, changeEvent) => {
    const { student, booking, webhook } = await createUnreportedPayment(method);
    changeEvent(webhook.payload);

    expect(await webhooks.deliver(webhook)).toBe(204);
    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'pending_payment',
      meetingUrl: null,
    });
  });

  it('of a decline is ignored when it arrives after the second card succeeded', async () => {
    const { student, booking, url } = await createPendingBooking('card');
    webhooks.isPaused = true;
    await submitProviderPage(url, DECLINED_CARD);
    advanceTime({ minutes: 2 });
    await submitProviderPage(url);
    advanceTime({ minutes: 2 });

    await webhooks.deliver(webhooks.getLatest('payment_intent.payment_failed'));

    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'paid',
    });
    expect(await fetchNotifications(student, 'payment_failed')).toEqual([]);
  });

  it('of a decline notifies the student once when it is delivered twice', async () => {
    const { student, url } = await createPendingBooking('card');
    await submitProviderPage(url, DECLINED_CARD);

    await webhooks.deliver(webhooks.getLatest('payment_intent.payment_failed'));

    expect(await fetchNotifications(student, 'payment_failed')).toHaveLength(1);
  });

  it('of a reversed PayPal approval cancels the booking', async () => {
    const { student, booking } = await createPendingBooking('paypal');

    await paypal.emitEvent('CHECKOUT.PAYMENT-APPROVAL.REVERSED', { order_id: paypal.orders[0].id });

    expect((await fetchBooking(student, booking)).cancellationCause).toBe('payment_failed');
  });
});

describe.each([
  ['card', 'payment_intent.payment_failed', DECLINED_CARD],
  ['paypal', 'CHECKOUT.ORDER.APPROVED', { outcome: 'INSTRUMENT_DECLINED' }],
])('a %s checkout resumed after a decline', (paymentMethod, eventType, declineFields) => {
  async function createResumedCheckout() {
    const fixture = await createPendingBooking(paymentMethod);
    await submitProviderPage(fixture.url, declineFields);
    await postCheckout(fixture.student, fixture.booking);
    return fixture;
  }

  it("stays unpaid when the first attempt's webhook is repeated", async () => {
    const { student, booking } = await createResumedCheckout();

    await webhooks.deliver(webhooks.getLatest(eventType));

    expect((await fetchBooking(student, booking)).paymentStatus).toBe('unpaid');
  });

  it('fails when the second attempt is declined', async () => {
    const { student, booking, url } = await createResumedCheckout();

    await submitProviderPage(url, declineFields);

    expect((await fetchBooking(student, booking)).paymentStatus).toBe('failed');
  });
});

describe.each(['/webhooks/stripe', '/webhooks/paypal'])('POST %s', (path) => {
  it.each([
    [400, 'unsigned', '{}'],
    [400, 'empty', ''],
    [400, 'not JSON', '{},"webhook_id":"OTHER"'],
    [413, 'over 1 MB', `"${'a'.repeat(1_000_000)}"`],
  ])('returns %i when the body is %s', async (expectedStatus, _condition, body) => {
    const response = await anonymousApi.post(path).type('json').send(body);

    expect(response.status).toBe(expectedStatus);
  });
});
