import { expirePendingBookingJob, reconcilePaymentJob } from '../bookings/booking-jobs.js';
import { defineJobHandler } from '../jobs/job.js';
import { expirePendingBooking } from './payment-service.js';
import { reconcilePayment } from './reconcile-payment.js';

export const paymentJobHandlers = [
  defineJobHandler(expirePendingBookingJob, (context, { bookingId }) =>
    expirePendingBooking(context, bookingId),
  ),
  defineJobHandler(reconcilePaymentJob, reconcilePayment),
];
