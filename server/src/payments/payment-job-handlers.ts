import { expirePendingBookingJob, reconcilePaymentJob } from '../bookings/booking-jobs.js';
import { getBooking } from '../bookings/booking-repository.js';
import type { AppContext } from '../context.js';
import { defineJobHandler, enqueueJob, type Job, type JobHandler } from '../jobs/job.js';
import { getPayment } from './payment-repository.js';
import { expirePendingBooking } from './payment-service.js';
import { reconcilePayment } from './reconcile-payment.js';

/**
 * Runs `job` in the runner of its payment's provider. A booking's method can change after the job
 * is enqueued, so the job reads it when it is due and enqueues a copy for that provider.
 */
function defineProviderJobHandlers<Payload>(
  job: Job<Payload>,
  findPaymentId: (context: AppContext, payload: Payload) => Promise<string | null> | string,
  run: (context: AppContext, payload: Payload) => Promise<void>,
): JobHandler[] {
  const jobByMethod = {
    card: { ...job, name: `${job.name}:card` },
    paypal: { ...job, name: `${job.name}:paypal` },
  };
  return [
    defineJobHandler(job, async (context, payload) => {
      const paymentId = await findPaymentId(context, payload);
      if (paymentId === null) return run(context, payload);
      const { method } = await getPayment(context.pool, paymentId);
      await enqueueJob(context.pool, jobByMethod[method], payload);
    }),
    defineJobHandler(jobByMethod.card, run, 'stripe'),
    defineJobHandler(jobByMethod.paypal, run, 'paypal'),
  ];
}

export const paymentJobHandlers = [
  ...defineProviderJobHandlers(
    expirePendingBookingJob,
    async ({ pool }, { bookingId }) => (await getBooking(pool, bookingId)).paymentId,
    (context, { bookingId }) => expirePendingBooking(context, bookingId),
  ),
  ...defineProviderJobHandlers(
    reconcilePaymentJob,
    (_context, { paymentId }) => paymentId,
    reconcilePayment,
  ),
];
