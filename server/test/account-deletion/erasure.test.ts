import { describe, expect, it } from 'vitest';
import { storeMessage } from '../../src/chat/message-service.js';
import { updateUser } from '../../src/users/user-service.js';
import { postReport } from '../moderation/moderation-factories.js';
import { createReviewedClass } from '../reviews/review-factories.js';
import { postSeries } from '../series/series-factories.js';
import {
  createBookedClass,
  createTestBooking,
  fetchBooking,
} from '../support/booking-factories.js';
import { createTestClass, createTestDraft } from '../support/class-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import {
  createPaidBooking,
  createPaidClass,
  openTestCheckout,
  submitProviderPage,
} from '../support/payment-factories.js';
import { uploadTestPhoto } from '../support/photo-factories.js';
import { cancelClass } from '../support/requests.js';
import { advanceTime, anonymousApi, server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

/** Every personal text of these tests contains it. */
const MARKER = 'zqpersonal';

async function listTablesContaining(values: string[]) {
  const { rows: tables } = await server.pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name
     FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { name } of tables) {
    const sql = `SELECT FROM ${name} AS stored_row WHERE stored_row::text ILIKE ANY($1)`;
    if ((await server.pool.query(sql, [patterns])).rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

async function sendTestMessage(sender, recipient, body: string) {
  const { body: conversation } = await sender.api
    .post('/conversations')
    .send({ otherMemberId: recipient.id });
  await storeMessage(
    server.pool,
    sender.id,
    { tempId: body, conversationId: conversation.id, body },
    new Date(),
  );
}

/** A user who has used every feature, as a teacher and as a student. */
async function createActiveUser() {
  const {
    teacher: user,
    student,
    yogaClass,
  } = await createPaidBooking('card', {
    paypalEmail: `no-refunds@${MARKER}.example`,
    description: MARKER,
    address: MARKER,
    language: MARKER,
    whatToBring: MARKER,
  });
  await submitProviderPage((await openTestCheckout(yogaClass, 'paypal')).url);
  await openTestCheckout(
    await createPaidClass(user, { format: 'online', meetingUrl: `${MARKER}.example` }),
    'card',
  );
  await createTestClass(user, { title: MARKER });
  await createTestDraft(user, { title: MARKER });
  const seriesDraft = await createTestDraft(user, { title: MARKER });
  const { seriesId } = (await postSeries(user, seriesDraft).expect(201)).body;
  await user.api
    .post(`/classes/${yogaClass.id}/announcements`)
    .send({ tempId: 'first', body: MARKER })
    .expect(201);
  await createTestBooking(user, await createTestClass(await createTestTeacher()));
  await sendTestMessage(user, student, MARKER);

  const photo = await uploadTestPhoto(user);
  await user.api
    .patch('/me')
    .send({
      displayName: MARKER,
      bio: MARKER,
      homeCity: MARKER,
      homeLat: 12.3456789,
      homeLng: 1,
      photoId: photo.id,
      socialLinks: [{ platform: 'instagram', url: MARKER }],
    })
    .expect(200);
  await user.api
    .patch('/me/teacher-profile')
    .send({ styles: [MARKER] })
    .expect(200);
  await postReport(user, 'user', student, { details: MARKER }).expect(201);
  await postReport(student, 'user', user).expect(201);
  await user.api.put('/me/device-token').send({ token: MARKER, platform: 'ios' }).expect(204);
  await anonymousApi.post('/auth/code').send({ email: user.email }).expect(204);
  return {
    user,
    personalValues: [MARKER, user.email, user.stripeAccountId, photo.id, seriesId, '12.3456789'],
  };
}

describe('DELETE /me', () => {
  it('leaves no personal data in any table once refunds have settled', async () => {
    const { user, personalValues } = await createActiveUser();
    expect(await listTablesContaining(personalValues)).toContain('public.payments');

    await user.api.delete('/me').expect(204);
    await server.runDueJobs();
    await runJobsAfter({ minutes: 1 });

    expect(await listTablesContaining(personalValues)).toEqual([]);
  });

  it('erases the email at once when no refund is open', async () => {
    const student = await createTestStudent();

    await student.api.delete('/me').expect(204);

    expect(await listTablesContaining([student.email])).toEqual([]);
  });

  it('erases what a request in flight writes after the deletion', async () => {
    const student = await createTestStudent();
    await student.api.delete('/me').expect(204);
    await updateUser(server.pool, student.id, { bio: MARKER });

    await runJobsAfter({ minutes: 5 });

    expect(await listTablesContaining([MARKER])).toEqual([]);
  });

  it.each(['student', 'teacher'])(
    "erases a review and its reply with the %s's account",
    async (role) => {
      const reviewedClass = await createReviewedClass({ text: MARKER });
      const { teacher, review } = reviewedClass;
      await teacher.api.put(`/reviews/${review.id}/reply`).send({ text: MARKER }).expect(200);

      await reviewedClass[role].api.delete('/me').expect(204);

      expect(await listTablesContaining([MARKER])).toEqual([]);
    },
  );

  it.each(['student', 'teacher'])(
    "erases the reason of a student's removal with the %s's account",
    async (role) => {
      const bookedClass = await createBookedClass();
      const { teacher, booking } = bookedClass;
      await teacher.api.post(`/bookings/${booking.id}/remove`).send({ reason: MARKER }).expect(200);

      await bookedClass[role].api.delete('/me').expect(204);

      expect(await listTablesContaining([MARKER])).toEqual([]);
    },
  );

  it('erases the reason of a class that the teacher cancelled earlier', async () => {
    const { teacher, yogaClass } = await createBookedClass();
    await cancelClass(teacher, yogaClass, MARKER).expect(200);
    // The queued cancellation email holds the reason until it is sent.
    await server.runDueJobs();

    await teacher.api.delete('/me').expect(204);

    expect(await listTablesContaining([MARKER])).toEqual([]);
  });

  it('keeps the reason of a class that the deletion cancels', async () => {
    const { teacher, student, booking } = await createBookedClass();

    await teacher.api.delete('/me').expect(204);
    await runJobsAfter({ minutes: 5 });

    expect((await fetchBooking(student, booking)).cancelReason).toBe(
      'The teacher closed their Tadasa account.',
    );
  });

  it('ends the session', async () => {
    const student = await createTestStudent();

    await student.api.delete('/me').expect(204);

    expect((await student.api.get('/me')).status).toBe(401);
  });

  it('keeps the messages that the other member sent', async () => {
    const { teacher, student } = await createPaidBooking('card');
    await sendTestMessage(teacher, student, 'Bring a mat');
    await sendTestMessage(student, teacher, MARKER);

    await student.api.delete('/me').expect(204);

    expect((await teacher.api.get('/me/conversations')).body.items).toMatchObject([
      { otherMember: { displayName: 'Anonymous' }, lastMessage: { body: 'Bring a mat' } },
    ]);
  });

  it('sets lastMessageAt to the time of the last remaining message', async () => {
    const { teacher, student } = await createBookedClass();
    await sendTestMessage(teacher, student, 'Bring a mat');
    advanceTime({ hours: 1 });
    await sendTestMessage(student, teacher, MARKER);

    await student.api.delete('/me').expect(204);

    expect((await teacher.api.get('/me/conversations')).body.items).toMatchObject([
      { lastMessageAt: '2027-06-08T08:41:00.000Z' },
    ]);
  });
});
