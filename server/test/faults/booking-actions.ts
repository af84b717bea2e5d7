import fc from 'fast-check';
import { runJobsAfter } from '../support/jobs.js';
import { postCheckout, submitWithoutRedirect } from '../support/payment-factories.js';
import { cancelClass, patchClass, postBooking } from '../support/requests.js';
import { server } from '../support/test-server.js';
import { deleteWaitlistEntry, postWaitlistEntry } from '../waitlist/waitlist-factories.js';

export const STUDENT_COUNT = 5;

async function openCheckout({ student, yogaClass, paymentMethod }) {
  const response = await postBooking(student, yogaClass, { paymentMethod });
  return response.ok ? (await postCheckout(student, response.body)).body.url : null;
}

async function payCheckout(url: string | null) {
  if (url) await submitWithoutRedirect(url);
}

async function postToActiveBooking(caller, { student, yogaClass }, action: string) {
  const { rows } = await server.pool.query(
    "SELECT id FROM bookings WHERE student_id = $1 AND class_id = $2 AND status <> 'cancelled'",
    [student.id, yogaClass.id],
  );
  if (rows[0]) {
    await caller.api.post(`/bookings/${rows[0].id}/${action}`).send({ reason: 'Injury' });
  }
}

/** The server may refuse any of these; only the resulting state is checked. */
export const ACTIONS = {
  bookWithCash: ({ student, yogaClass }) => postBooking(student, yogaClass),
  bookWithoutPaying: openCheckout,
  bookAndPay: async (values) => payCheckout(await openCheckout(values)),
  async payOpenCheckouts() {
    const { rows } = await server.pool.query(
      "SELECT checkout_url FROM payments WHERE status = 'open'",
    );
    await Promise.all(rows.map((row) => payCheckout(row.checkout_url)));
  },
  cancelBooking: (values) => postToActiveBooking(values.student, values, 'cancel'),
  removeEnrollment: (values) => postToActiveBooking(values.teacher, values, 'remove'),
  joinWaitlist: ({ student, yogaClass }) => postWaitlistEntry(student, yogaClass),
  leaveWaitlist: ({ student, yogaClass }) => deleteWaitlistEntry(student, yogaClass),
  changeCapacity: ({ teacher, yogaClass, capacity }) =>
    patchClass(teacher, yogaClass, { capacity }),
  expireBookingsAndOffers: () => runJobsAfter({ minutes: 15 }),
  deleteStudent: ({ student }) => student.api.delete('/me'),
  blockStudent: ({ teacher, student }) => teacher.api.put(`/users/${student.id}/block`),
  cancelClass: ({ teacher, yogaClass }) => cancelClass(teacher, yogaClass),
  deleteTeacher: ({ teacher }) => teacher.api.delete('/me'),
};

/** Most later actions are refused after these, so they have a lower weight. */
const RARE_ACTION_NAMES = ['blockStudent', 'cancelClass', 'deleteTeacher'];

export const actionArbitrary = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...Object.keys(ACTIONS).map((name) => ({
        arbitrary: fc.constant(name),
        weight: RARE_ACTION_NAMES.includes(name) ? 1 : 5,
      })),
    ),
    studentIndex: fc.nat(STUDENT_COUNT - 1),
    classIndex: fc.nat(1),
    paymentMethod: fc.constantFrom('card', 'paypal'),
    capacity: fc.integer({ min: 1, max: STUDENT_COUNT }),
  }),
);
