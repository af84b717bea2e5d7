import { randomUUID } from 'node:crypto';
import { createApiClient, readSignInCode, runControlAction } from './testServer';

/** Returns a signed-in user with a complete profile. `api` sends requests as that user. */
export async function createTestStudent({
  email = `${randomUUID()}@example.com`,
  ...profile
} = {}) {
  const { token, api } = await signInByApi(email);
  const user = await api.patch('/me', { displayName: 'Maya Okafor', ...profile });
  return { id: user.id, email, token, api };
}

export async function signInByApi(email: string) {
  await createApiClient().post('/auth/code', { email });
  const { token } = await createApiClient().post('/auth/verify', {
    email,
    code: await readSignInCode(email),
  });
  return { token, api: createApiClient(token) };
}

/** Adds the demo data, which needs an empty database, and signs in to one of its accounts. */
export async function signInToDemo(email: string) {
  await runControlAction('insert-demo-data');
  return signInByApi(email);
}

/** The teacher accepts cash unless `teacherProfile` says otherwise. */
export async function createTestTeacher({ teacherProfile = {}, ...profile } = {}) {
  const teacher = await createTestStudent({
    displayName: 'Inés Ferrer',
    isTeacher: true,
    ...profile,
  });
  await teacher.api.patch('/me/teacher-profile', { acceptsCash: true, ...teacherProfile });
  return teacher;
}

export async function createTestDraft(teacher, { categoryName = 'Hatha', ...fields } = {}) {
  const category = await teacher.api.post('/categories', { name: categoryName });
  const location =
    fields.format === 'online'
      ? { meetingUrl: 'https://meet.example.com/hatha' }
      : { address: 'Jardim da Estrela, Lisbon', lat: 38.7139, lng: -9.1594 };
  return teacher.api.post('/classes', {
    title: 'Golden Hour Hatha',
    categoryId: category.id,
    format: 'in_person',
    startsAt: '2027-06-12T07:00:00Z',
    timeZone: 'Europe/Lisbon',
    durationMin: 60,
    capacity: 10,
    priceMinor: 0,
    currency: 'EUR',
    paymentMethods: ['cash'],
    ...location,
    ...fields,
  });
}

/** Publishes a free class on Saturday 12 June at 08:00 in Lisbon, unless `fields` say otherwise. */
export async function createTestClass({ teacher = undefined, ...fields } = {}) {
  const classTeacher = teacher ?? (await createTestTeacher());
  const draft = await createTestDraft(classTeacher, fields);
  return classTeacher.api.post(`/classes/${draft.id}/publish`);
}

export async function createTestBooking(
  yogaClass,
  { student = undefined, paymentMethod = 'cash' } = {},
) {
  const { api } = student ?? (await createTestStudent());
  return api.post(`/classes/${yogaClass.id}/bookings`, { paymentMethod });
}

/** A class with one booking, which is by cash unless the class is free. */
export async function createBookedClass(fields = {}) {
  const [teacher, student] = await Promise.all([createTestTeacher(), createTestStudent()]);
  const yogaClass = await createTestClass({ teacher, ...fields });
  const booking = await createTestBooking(yogaClass, { student });
  return { teacher, student, yogaClass, booking };
}
