import {
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from './factories';

/** A class whose only seat is booked. `addSeat` raises its capacity by one. */
export async function createFullClass(fields = {}) {
  const teacher = await createTestTeacher();
  const yogaClass = await createTestClass({ teacher, ...fields, capacity: 1 });
  await createTestBooking(yogaClass);
  const addSeat = () => teacher.api.patch(`/classes/${yogaClass.id}`, { capacity: 2 });
  return { teacher, yogaClass, addSeat };
}

export async function createWaitingStudent(yogaClass, profile = {}) {
  const student = await createTestStudent(profile);
  await student.api.post(`/classes/${yogaClass.id}/waitlist`);
  return student;
}
