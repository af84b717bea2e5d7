import { storeMessage } from '../../src/chat/message-service.js';
import { openConversation } from '../chat/chat-factories.js';
import { postReview } from '../reviews/review-factories.js';
import { postSeries, SATURDAY_SERIES } from '../series/series-factories.js';
import { createTestBooking, fetchNotifications } from '../support/booking-factories.js';
import {
  buildClassInput,
  createTestClass,
  createTestDraft,
  ONLINE_CLASS_FIELDS,
} from '../support/class-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import {
  createOnboardedTeacher,
  openTestCheckout,
  submitProviderPage,
} from '../support/payment-factories.js';
import { createJpegBytes, uploadTestPhoto } from '../support/photo-factories.js';
import { server } from '../support/test-server.js';

export const PRIVATE_MESSAGE = 'My knee still hurts';
const PRICE_FIELDS = { priceMinor: 1800, paymentMethods: ['card'] };

/** Valid values by field name. The fixture adds the ids and the fields of a class. */
const CONSTANT_SAMPLE_VALUES = {
  ...SATURDAY_SERIES,
  email: 'visitor@example.com',
  code: '000000',
  token: 'device-token',
  platform: 'ios',
  sequenceNumber: 1,
  subjectType: 'message',
  reason: 'spam',
  searchText: 'Lisbon',
  south: 38,
  west: -10,
  north: 39,
  east: -9,
  name: 'lotus',
  paymentMethod: 'card',
  country: 'PT',
  tab: 'published',
  status: 'attended',
  rating: 5,
  text: 'Thank you',
  tempId: 'temp-1',
  body: 'Bring a mat',
  firstMonth: '2027-06',
  lastMonth: '2027-06',
};

/** Returns the user with the values that no other user may receive. */
async function addHomePoint(user, homeLat: number, homeLng: number) {
  await user.api.patch('/me').send({ homeCity: 'Lisbon', homeLat, homeLng }).expect(200);
  const privateValues = [user.email, homeLat, homeLng, user.paypalEmail, user.stripeAccountId];
  return { ...user, privateValues: privateValues.filter(Boolean).map(String) };
}

async function createReview(teacher, student) {
  const yogaClass = await createTestClass(teacher, { startsAt: '2027-06-08T10:00:00Z' });
  const booking = await createTestBooking(student, yogaClass);
  await runJobsAfter({ hours: 3 });
  return (await postReview(student, booking).expect(201)).body;
}

/** A teacher and a student who share a paid booking of an online series, a review and a chat. */
export async function createAccessFixture() {
  const teacher = await createOnboardedTeacher();
  const yogaClass = await createTestDraft(teacher, { ...ONLINE_CLASS_FIELDS, ...PRICE_FIELDS });
  const { seriesId } = (await postSeries(teacher, yogaClass).expect(201)).body;
  const { student, booking, url } = await openTestCheckout(yogaClass, 'card');
  await submitProviderPage(url);
  // An in-person class, so that the map has a result.
  await createTestClass(teacher);
  const { id: conversationId } = (await openConversation(student, teacher, yogaClass.id)).body;
  const outgoingMessage = { tempId: 'temp-0', conversationId, body: PRIVATE_MESSAGE };
  const { message } = await storeMessage(server.pool, student.id, outgoingMessage, new Date());

  return {
    teacher: await addHomePoint(teacher, 41.23456, 2.76543),
    student: await addHomePoint(student, 52.34567, 13.45678),
    sampleValues: {
      ...CONSTANT_SAMPLE_VALUES,
      ...(await buildClassInput(PRICE_FIELDS)),
      photo: await createJpegBytes(),
      userId: teacher.id,
      teacherId: teacher.id,
      otherMemberId: student.id,
      accountId: teacher.stripeAccountId,
      classId: yogaClass.id,
      seriesId,
      bookingId: booking.id,
      paymentId: (await server.pool.query('SELECT id FROM payments')).rows[0].id,
      conversationId,
      subjectId: message.id,
      notificationId: (await fetchNotifications(teacher, 'message'))[0].id,
      photoId: (await uploadTestPhoto(teacher)).id,
      reviewId: (await createReview(teacher, student)).id,
    },
  };
}
