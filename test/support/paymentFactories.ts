import axios from 'axios';
import {
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from './factories';

export const TEST_CARD = { cardNumber: '4242424242424242' };
export const DECLINED_CARD = { cardNumber: '4000000000000002' };

/** Submits the form of a fake provider's page, as the user does in the browser. */
export function submitProviderPage(url: string, fields = {}) {
  return axios.create().post(url, new URLSearchParams(fields).toString());
}

/** Publishes an 18.00 EUR class that accepts every payment method. */
export async function createPaidClass(fields = {}) {
  const teacher = await createTestTeacher({ teacherProfile: { paypalEmail: 'ines@example.com' } });
  const { url } = await teacher.api.post('/me/stripe-onboarding', { country: 'ES' });
  await submitProviderPage(url);
  const yogaClass = await createTestClass({
    teacher,
    priceMinor: 1800,
    paymentMethods: ['card', 'paypal', 'cash'],
    ...fields,
  });
  return { teacher, yogaClass };
}

export async function createPendingBooking(yogaClass, paymentMethod = 'card') {
  const student = await createTestStudent();
  const booking = await createTestBooking(yogaClass, { student, paymentMethod });
  const { url } = await student.api.post(`/bookings/${booking.id}/checkout`);
  return { student, booking, checkoutUrl: url };
}

export async function createPaidBooking(yogaClass, paymentMethod = 'card') {
  const { student, booking, checkoutUrl } = await createPendingBooking(yogaClass, paymentMethod);
  await submitProviderPage(checkoutUrl);
  return { student, booking };
}
