import { z } from 'zod';
import { idSchema } from '../http/field-schemas.js';
import type { Job } from '../jobs/job.js';

export const expirePendingBookingJob: Job<{ bookingId: string }> = {
  name: 'expirePendingBooking',
  payloadSchema: z.object({ bookingId: idSchema }),
};

export interface Reconciliation {
  paymentId: string;
  retryCount?: number;
}

/** Closes a checkout that is no longer needed, and refunds anything that it captured. */
export const reconcilePaymentJob: Job<Reconciliation> = {
  name: 'reconcilePayment',
  payloadSchema: z.object({ paymentId: idSchema, retryCount: z.int().optional() }),
};
