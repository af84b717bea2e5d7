import { describe, expect, it } from 'vitest';
import { fetchClass } from '../support/class-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import { createPaidBooking } from '../support/payment-factories.js';
import { cancelClass } from '../support/requests.js';
import { server } from '../support/test-server.js';

const WITHIN_CUTOFF = { startsAt: '2027-06-08T18:00:00Z' };

async function deleteAndSettle(user) {
  await user.api.delete('/me').expect(204);
  await server.runDueJobs();
  await runJobsAfter({ minutes: 1 });
}

async function listPaymentStatuses() {
  return (await server.pool.query('SELECT status FROM payments')).rows.map(({ status }) => status);
}

describe("deleting a student's account", () => {
  it('refunds a booking before the cutoff', async () => {
    const { student } = await createPaidBooking('card');

    await deleteAndSettle(student);

    expect(await listPaymentStatuses()).toEqual(['refunded']);
  });

  it('frees the seat but does not refund a booking after the cutoff', async () => {
    const { teacher, student, yogaClass } = await createPaidBooking('card', WITHIN_CUTOFF);

    await deleteAndSettle(student);

    expect(await listPaymentStatuses()).toEqual(['captured']);
    expect((await fetchClass(teacher, yogaClass)).enrolledCount).toBe(0);
  });

  it('refunds a forfeited payment when the teacher then cancels the class', async () => {
    const { teacher, student, yogaClass } = await createPaidBooking('card', WITHIN_CUTOFF);
    await deleteAndSettle(student);

    await cancelClass(teacher, yogaClass).expect(200);
    await server.runDueJobs();

    expect(await listPaymentStatuses()).toEqual(['refunded']);
  });

  it('counts a forfeited payment as received', async () => {
    const { teacher, student, yogaClass } = await createPaidBooking('card', WITHIN_CUTOFF);

    await deleteAndSettle(student);

    const { body } = await teacher.api.get(`/classes/${yogaClass.id}/bookings`);
    expect(body.totals.receivedMinor).toBe(1800);
  });
});

describe("deleting a teacher's account", () => {
  it('keeps the payee through a provider outage, until the refund is made', async () => {
    const { teacher } = await createPaidBooking('card');
    server.provider.setFaults(() => 'outage');
    await deleteAndSettle(teacher);
    server.provider.setFaults(() => undefined);

    await runJobsAfter({ hours: 1 });

    expect(await listPaymentStatuses()).toEqual(['refunded']);
  });

  it('marks a refund as manual when the bank fails it after the payee is erased', async () => {
    const { stripe } = server.provider;
    const { teacher } = await createPaidBooking('card');
    await deleteAndSettle(teacher);

    await stripe.updateRefund(stripe.sessions[0], stripe.sessions[0].refunds[0], 'failed');

    expect(await listPaymentStatuses()).toEqual(['manual_refund_required']);
  });

  it('emails both sides a refund that the provider refuses', async () => {
    const { teacher, student } = await createPaidBooking('paypal', {
      paypalEmail: 'no-refunds@example.com',
    });

    await deleteAndSettle(teacher);

    expect(server.sentEmails.filter(({ subject }) => subject.includes('refund'))).toMatchObject([
      { to: teacher.email, text: expect.stringContaining('You owe Maya Okafor 18.00 EUR') },
      { to: student.email, text: expect.stringContaining('owes you 18.00 EUR') },
    ]);
  });
});

describe('GET /me/deletion-effects', () => {
  it('warns a student of a payment that would be forfeited', async () => {
    const { student } = await createPaidBooking('card', WITHIN_CUTOFF);

    expect((await student.api.get('/me/deletion-effects')).body).toEqual({
      cancelledBookingCount: 1,
      forfeitedBookingCount: 1,
      cancelledClassCount: 0,
    });
  });

  it("counts a teacher's classes that have students", async () => {
    const { teacher } = await createPaidBooking('card');

    expect((await teacher.api.get('/me/deletion-effects')).body.cancelledClassCount).toBe(1);
  });
});
