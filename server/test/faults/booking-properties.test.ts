import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { runJobsAfter } from '../support/jobs.js';
import { createOnboardedTeacher, createPaidClass } from '../support/payment-factories.js';
import { TEST_START_TIME } from '../support/start-test-server.js';
import { server } from '../support/test-server.js';
import { createTestStudents } from '../support/user-factories.js';
import { ACTIONS, actionArbitrary, STUDENT_COUNT } from './booking-actions.js';
import { assertMoneyInvariants, assertSeatInvariants } from './booking-invariants.js';

/** One class is before its cancellation cutoff, and one is past it. */
const START_TIMES = ['2027-06-12T07:00:00Z', '2027-06-08T20:00:00Z'];

const scenarioArbitrary = fc.record({
  areWebhooksLost: fc.boolean(),
  batches: fc.array(fc.array(actionArbitrary, { minLength: 3, maxLength: 8 }), {
    minLength: 3,
    maxLength: 6,
  }),
});

/** Both classes start full of paid bookings, each with two students waiting. */
async function createFullClasses() {
  const [teacher, students] = await Promise.all([
    createOnboardedTeacher(),
    createTestStudents(STUDENT_COUNT),
  ]);
  const classes = await Promise.all(
    START_TIMES.map(async (startsAt) => {
      const yogaClass = await createPaidClass(teacher, { startsAt, capacity: 2 });
      await ACTIONS.bookAndPay({ student: students[0], yogaClass, paymentMethod: 'card' });
      await ACTIONS.bookAndPay({ student: students[1], yogaClass, paymentMethod: 'paypal' });
      await ACTIONS.joinWaitlist({ student: students[2], yogaClass });
      await ACTIONS.joinWaitlist({ student: students[3], yogaClass });
      return yogaClass;
    }),
  );
  return { teacher, students, classes };
}

describe('random concurrent bookings, payments, expiries, cancellations, edits and deletions', () => {
  it('keep seats within capacity, offers in order, and each payment kept or refunded once', async () => {
    const logError = vi.spyOn(server.context.logger, 'error');

    const property = fc.asyncProperty(scenarioArbitrary, async ({ areWebhooksLost, batches }) => {
      vi.setSystemTime(TEST_START_TIME);
      await server.resetState();
      const { teacher, students, classes } = await createFullClasses();
      server.provider.webhooks.isPaused = areWebhooksLost;

      for (const batch of batches) {
        await Promise.all(
          batch.map(({ name, studentIndex, classIndex, ...values }) =>
            ACTIONS[name]({
              teacher,
              student: students[studentIndex],
              yogaClass: classes[classIndex],
              ...values,
            }),
          ),
        );
        await assertSeatInvariants();
      }
      await runJobsAfter({ minutes: 20 });

      await assertSeatInvariants();
      await assertMoneyInvariants();
      // A 500 response and a failed job are both logged as errors.
      expect(logError.mock.calls).toEqual([]);
    });

    // Shrinking would replay a race, which does not repeat reliably.
    await fc.assert(property, { seed: 1, numRuns: 20, endOnFailure: true });
  });
});
