import { createNotifications } from '../../src/notifications/create-notifications.js';
import { insertBookingRow, insertClassRow } from '../support/row-factories.js';
import { server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

/** A new teacher's class and a new student's booking, with no notification yet. */
export async function insertBookedClass(bookingFields: object = {}) {
  const teacher = await createTestTeacher({ homeCity: 'Barcelona, Spain' });
  const student = await createTestStudent({ homeCity: 'Lisbon, Portugal' });
  const { id: classId } = await insertClassRow(teacher);
  const { id: bookingId } = await insertBookingRow({ id: classId }, student, bookingFields);
  const references = { userId: student.id, classId, bookingId };
  const notifyStudent = () =>
    createNotifications(server.pool, [{ type: 'payment_received', ...references }]);
  return { teacher, student, classId, bookingId, references, notifyStudent };
}
