import type { TestUser } from './user-factories.js';

// Requests that the tests of several features send. None of them asserts a status.

interface Resource {
  id: string;
}

export function patchClass(user: TestUser, yogaClass: Resource, changes: object) {
  return user.api.patch(`/classes/${yogaClass.id}`).send(changes);
}

export function cancelClass(user: TestUser, yogaClass: Resource, reason = 'Storm warning') {
  return user.api.post(`/classes/${yogaClass.id}/cancel`).send({ reason });
}

/** A free class ignores `paymentMethod`. */
export function postBooking(
  user: TestUser,
  yogaClass: Resource,
  input: object = { paymentMethod: 'cash' },
) {
  return user.api.post(`/classes/${yogaClass.id}/bookings`).send(input);
}

export function cancelBooking(user: TestUser, booking: Resource) {
  return user.api.post(`/bookings/${booking.id}/cancel`);
}

export function markCashReceived(user: TestUser, booking: Resource) {
  return user.api.post(`/bookings/${booking.id}/cash-received`);
}

export function recordAttendance(user: TestUser, booking: Resource, status: string) {
  return user.api.put(`/bookings/${booking.id}/attendance`).send({ status });
}
