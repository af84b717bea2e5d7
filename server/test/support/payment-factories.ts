import { createTestBooking } from './booking-factories.js';
import { createTestClass } from './class-factories.js';
import { server } from './test-server.js';
import { createTestStudent, createTestTeacher, type TestUser } from './user-factories.js';

export const DECLINED_CARD = { cardNumber: '4000 0000 0000 0002' };

/** Submits a page of the fake provider as a browser does, and returns the page that follows. */
export async function submitProviderPage(url: string, fields: Record<string, string> = {}) {
  const response = await fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: response.status, text: await response.text() };
}

/** Submits the page without following its redirect, so the return page is not requested. */
export async function submitWithoutRedirect(url: string) {
  const response = await fetch(url, { method: 'POST', redirect: 'manual' });
  return { returnUrl: response.headers.get('Location') ?? '' };
}

/** Also pauses webhooks, so the server receives no request about the submission. */
export function submitWithoutCallbacks(url: string) {
  server.provider.webhooks.isPaused = true;
  return submitWithoutRedirect(url);
}

/** A teacher who accepts card, PayPal and cash. */
export async function createOnboardedTeacher(paypalEmail = 'ines@paypal.example') {
  const teacher = await createTestTeacher({ teacherProfile: { paypalEmail } });
  const link = await teacher.api.post('/me/stripe-onboarding').send({ country: 'PT' }).expect(200);
  await submitProviderPage(link.body.url);
  const { teacherProfile } = (await teacher.api.get('/me')).body;
  return { ...teacher, paypalEmail, stripeAccountId: teacherProfile.stripeAccountId };
}

export function createPaidClass(teacher: TestUser, fields: object = {}) {
  const paymentMethods = ['card', 'paypal', 'cash'];
  return createTestClass(teacher, { priceMinor: 1800, paymentMethods, ...fields });
}

export function postCheckout(student: TestUser, { id }: { id: string }, paymentMethod?: string) {
  return student.api.post(`/bookings/${id}/checkout`).send({ paymentMethod });
}

/** A new student books `yogaClass` and opens the checkout at `url`. */
export async function openTestCheckout(yogaClass: { id: string }, paymentMethod: string) {
  const student = await createTestStudent();
  const booking = await createTestBooking(student, yogaClass, paymentMethod);
  const { url } = (await postCheckout(student, booking).expect(200)).body;
  return { student, booking, url };
}

/** An open checkout of a new teacher's 18.00 EUR class. */
export async function createPendingBooking(
  paymentMethod: string,
  { paypalEmail, ...classFields }: { paypalEmail?: string; [field: string]: unknown } = {},
) {
  const teacher = await createOnboardedTeacher(paypalEmail);
  const yogaClass = await createPaidClass(teacher, classFields);
  return { teacher, yogaClass, ...(await openTestCheckout(yogaClass, paymentMethod)) };
}

export async function createPaidBooking(...parameters: Parameters<typeof createPendingBooking>) {
  const fixture = await createPendingBooking(...parameters);
  await submitProviderPage(fixture.url);
  return fixture;
}
