import { createTestClass } from './class-factories.js';
import { postBooking } from './requests.js';
import { createTestStudent, createTestTeacher, type TestUser } from './user-factories.js';

/** Returns the Booking that the API created. A free class ignores `paymentMethod`. */
export async function createTestBooking(
  student: TestUser,
  yogaClass: { id: string },
  paymentMethod = 'cash',
) {
  return (await postBooking(student, yogaClass, { paymentMethod }).expect(201)).body;
}

/** A new teacher's 18.00 EUR class, which a new student has booked with cash. */
export async function createBookedClass(classFields: object = {}) {
  const [teacher, student] = await Promise.all([createTestTeacher(), createTestStudent()]);
  const yogaClass = await createTestClass(teacher, { priceMinor: 1800, ...classFields });
  return { teacher, student, yogaClass, booking: await createTestBooking(student, yogaClass) };
}

export async function fetchBooking(student: TestUser, { id }: { id: string }) {
  return (await student.api.get(`/bookings/${id}`).expect(200)).body;
}

/** With no `type`, returns the notifications of every type. */
export async function fetchNotifications(user: TestUser, type?: string) {
  const { items } = (await user.api.get('/me/notifications').expect(200)).body;
  return type ? items.filter((notification) => notification.type === type) : items;
}
