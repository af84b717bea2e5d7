import { describe, expect, it } from 'vitest';
import { createBooking } from '../../src/bookings/create-booking.js';
import { createTestChat } from '../chat/chat-factories.js';
import { waitForEvent } from '../realtime/test-sockets.js';
import { createTestSeries } from '../series/series-factories.js';
import {
  createBookedClass,
  createTestBooking,
  fetchBooking,
} from '../support/booking-factories.js';
import { createTestClass, fetchClass } from '../support/class-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import { createPaidBooking } from '../support/payment-factories.js';
import { anonymousApi, server } from '../support/test-server.js';
import {
  createTestStudent,
  createTestTeacher,
  getLatestSignInCode,
} from '../support/user-factories.js';
import { createOfferedSeat, listOfferHolderIds } from '../waitlist/waitlist-factories.js';
import { runOperatorCommand } from './moderation-factories.js';

async function submitSignIn({ email }) {
  await anonymousApi.post('/auth/code').send({ email }).expect(204);
  return anonymousApi.post('/auth/verify').send({ email, code: getLatestSignInCode() });
}

async function createSuspendedTeacher() {
  const teacher = await createTestTeacher();
  await runOperatorCommand('suspend', teacher.id);
  return teacher;
}

describe('moderate suspend', () => {
  it('ends the sessions', async () => {
    const teacher = await createSuspendedTeacher();

    expect((await teacher.api.get('/me')).status).toBe(401);
  });

  it('refuses a correct sign-in code with account_suspended', async () => {
    const response = await submitSignIn(await createSuspendedTeacher());

    expect([response.status, response.body.code]).toEqual([403, 'account_suspended']);
  });

  it('refuses a message on a socket that is still open', async () => {
    const { teacher } = await createTestChat();

    await runOperatorCommand('suspend', teacher.id);

    expect((await teacher.sendMessage('Hello')).code).toBe('unauthenticated');
  });

  it('closes the sockets', async () => {
    const { teacher } = await createTestChat();
    const disconnection = waitForEvent(teacher.socket, 'disconnect');

    await runOperatorCommand('suspend', teacher.id);
    await server.runDueJobs();

    expect(await disconnection).toBe('io server disconnect');
  });

  it('refuses a message to the suspended user', async () => {
    const { student, teacher } = await createTestChat();

    await runOperatorCommand('suspend', teacher.id);

    expect((await student.sendMessage('Hello')).code).toBe('forbidden');
  });

  it("hides a teacher's profile", async () => {
    const [teacher, student] = await Promise.all([createSuspendedTeacher(), createTestStudent()]);

    expect((await student.api.get(`/teachers/${teacher.id}`)).status).toBe(404);
  });

  it("hides a teacher's share pages", async () => {
    const teacher = await createTestTeacher();
    const yogaClass = await createTestClass(teacher);

    await runOperatorCommand('suspend', teacher.id);

    expect((await anonymousApi.get(`/share/teachers/${teacher.id}`)).status).toBe(404);
    expect((await anonymousApi.get(`/share/classes/${yogaClass.id}`)).status).toBe(404);
  });

  it("passes a student's waitlist offer to the next entry", async () => {
    const { yogaClass, holder, nextStudent } = await createOfferedSeat();

    await runOperatorCommand('suspend', holder.id);

    expect(await listOfferHolderIds(yogaClass)).toEqual([nextStudent.id]);
  });

  it("cancels and refunds a teacher's upcoming class", async () => {
    const { teacher, student, booking } = await createPaidBooking('card');

    await runOperatorCommand('suspend', teacher.id);
    await server.runDueJobs();

    expect(await fetchBooking(student, booking)).toMatchObject({
      paymentStatus: 'refunded',
      class: { status: 'cancelled' },
    });
  });

  it('sends one email to a student who booked several dates of a series', async () => {
    const { teacher, classes } = await createTestSeries();
    const student = await createTestStudent();
    for (const yogaClass of classes) await createTestBooking(student, yogaClass);

    await runOperatorCommand('suspend', teacher.id);
    await server.runDueJobs();

    expect(server.sentEmails.filter(({ to }) => to === student.email)).toMatchObject([
      { text: expect.stringMatching(/12 June.*3 July/s) },
    ]);
  });

  it("sets canBookAgain to false in the bookings of a teacher's classes", async () => {
    const { teacher, student, booking } = await createBookedClass();

    await runOperatorCommand('suspend', teacher.id);

    expect((await fetchBooking(student, booking)).canBookAgain).toBe(false);
  });

  it("refunds a student's booking after the cutoff", async () => {
    const { student } = await createPaidBooking('card', { startsAt: '2027-06-08T10:00:00Z' });

    await runOperatorCommand('suspend', student.id);
    await server.runDueJobs();

    expect(server.provider.stripe.sessions).toMatchObject([{ refunds: [{ amount: 1800 }] }]);
  });

  it('cancels a booking that a request in flight makes afterwards', async () => {
    const [user, teacher] = await Promise.all([createSuspendedTeacher(), createTestTeacher()]);
    const yogaClass = await createTestClass(teacher);
    await server.runDueJobs();
    await createBooking(server.context, user.id, yogaClass.id, {});

    await runJobsAfter({ minutes: 5 });

    expect((await fetchClass(teacher, yogaClass)).enrolledCount).toBe(0);
  });

  it('emails the user', async () => {
    const teacher = await createSuspendedTeacher();

    await server.runDueJobs();

    expect(server.sentEmails).toMatchObject([
      { to: teacher.email, subject: 'Your Tadasa account is suspended' },
    ]);
  });
});

describe('moderate reinstate', () => {
  it('allows sign-in again', async () => {
    const teacher = await createSuspendedTeacher();

    await runOperatorCommand('reinstate', teacher.id);

    expect((await submitSignIn(teacher)).status).toBe(200);
  });

  it("keeps a new booking when the suspension's delayed job runs", async () => {
    const [user, teacher] = await Promise.all([createSuspendedTeacher(), createTestTeacher()]);
    const yogaClass = await createTestClass(teacher);
    await runOperatorCommand('reinstate', user.id);
    await createBooking(server.context, user.id, yogaClass.id, {});

    await runJobsAfter({ minutes: 5 });

    expect((await fetchClass(teacher, yogaClass)).enrolledCount).toBe(1);
  });
});
