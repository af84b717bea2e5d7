import { createNotifications } from '../../src/notifications/create-notifications.js';
import { insertClassRow } from '../support/row-factories.js';
import { server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher, type TestUser } from '../support/user-factories.js';

export async function listNotifications(user: TestUser) {
  return (await user.api.get('/me/notifications').expect(200)).body.items;
}

/** Stores a PayPal booking of 18.00 EUR without the notifications that booking would cause. */
export async function insertBookedClass({ status = 'confirmed', paymentStatus = 'paid' } = {}) {
  const teacher = await createTestTeacher({ homeCity: 'Barcelona, Spain' });
  const student = await createTestStudent({ homeCity: 'Lisbon, Portugal' });
  const { id: classId } = await insertClassRow(teacher);
  const { rows } = await server.pool.query(
    `INSERT INTO bookings (
       class_id, student_id, status, payment_method, payment_status, amount_minor, currency, created_at
     )
     VALUES ($1, $2, $3, 'paypal', $4, 1800, 'EUR', $5)
     RETURNING id`,
    [classId, student.id, status, paymentStatus, new Date()],
  );
  const bookingId: string = rows[0].id;
  const references = { userId: student.id, classId, bookingId };
  const notifyStudent = () =>
    createNotifications(server.pool, [{ type: 'payment_received', ...references }]);
  return { teacher, student, classId, bookingId, references, notifyStudent };
}
