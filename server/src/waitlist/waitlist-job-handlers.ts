import { lockClass } from '../classes/class-repository.js';
import { updateSeatOffersJob } from '../classes/seat-offer-jobs.js';
import { updateSeatOffers } from '../classes/seat-offer-service.js';
import { runInTransaction } from '../database/queries.js';
import { defineJobHandler } from '../jobs/job.js';

export const waitlistJobHandlers = [
  defineJobHandler(updateSeatOffersJob, ({ pool }, { classId }) =>
    runInTransaction(pool, async (transaction) => {
      await lockClass(transaction, classId);
      await updateSeatOffers(transaction, [classId]);
    }),
  ),
];
