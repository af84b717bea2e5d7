import { describe, expect, it } from 'vitest';
import { createTestChat } from '../chat/chat-factories.js';
import {
  createRatedTeacher,
  createReviewedClass,
  fetchTeacherRating,
} from '../reviews/review-factories.js';
import { createTestSeries } from '../series/series-factories.js';
import { fetchBooking } from '../support/booking-factories.js';
import { createTestClass, fetchClass } from '../support/class-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import { createPaidBooking } from '../support/payment-factories.js';
import { uploadTestPhoto } from '../support/photo-factories.js';
import { anonymousApi, server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';
import { createTestReport, removeContent, runOperatorCommand } from './moderation-factories.js';

describe('moderate remove', () => {
  it('closes every open report of the subject', async () => {
    const teacher = await createTestTeacher();
    await createTestReport(await createTestStudent(), 'user', teacher);

    await removeContent(await createTestStudent(), 'user', teacher);

    expect(await runOperatorCommand('list')).toBe('Open reports: 0');
  });

  it('emails the author', async () => {
    const teacher = await createTestTeacher();

    await removeContent(await createTestStudent(), 'user', teacher);
    await server.runDueJobs();

    expect(server.sentEmails).toMatchObject([
      { to: teacher.email, text: expect.stringContaining('We removed') },
    ]);
  });

  it("clears a profile's text and deletes its photo", async () => {
    const teacher = await createTestTeacher({ bio: 'Offensive' });
    const photo = await uploadTestPhoto(teacher);
    await teacher.api.patch('/me').send({ photoId: photo.id }).expect(200);

    await removeContent(await createTestStudent(), 'user', teacher);

    expect((await teacher.api.get('/me')).body).toMatchObject({
      displayName: 'Tadasa member',
      bio: '',
    });
    expect((await anonymousApi.get(photo.url)).status).toBe(404);
  });

  it("replaces a message's body", async () => {
    const { student, teacher } = await createTestChat();

    await removeContent(student, 'message', await teacher.sendMessage('Offensive'));

    expect(await student.listMessages()).toMatchObject([{ body: 'This message was removed.' }]);
  });

  it("deletes a review from the teacher's rating", async () => {
    const { teacher, reviews } = await createRatedTeacher([1, 5]);

    await removeContent(teacher, 'review', reviews[0]);

    expect(await fetchTeacherRating(teacher)).toMatchObject({ average: 5 });
  });

  it('deletes a reply and keeps its review', async () => {
    const { teacher, student, review } = await createReviewedClass();
    await teacher.api.put(`/reviews/${review.id}/reply`).send({ text: 'Offensive' }).expect(200);

    await removeContent(student, 'review_reply', review);

    expect((await student.api.get(`/teachers/${teacher.id}/reviews`)).body.items).toMatchObject([
      { reply: null },
    ]);
  });
});

describe('moderate remove, for a class', () => {
  it('clears its text, its custom category and its cover', async () => {
    const teacher = await createTestTeacher();
    const { body: category } = await teacher.api.post('/categories').send({ name: 'Offensive' });
    const photo = await uploadTestPhoto(teacher);
    const texts = {
      title: 'Offensive',
      description: 'Offensive',
      address: 'Offensive',
      whatToBring: 'Offensive',
    };
    const yogaClass = await createTestClass(teacher, {
      ...texts,
      categoryId: category.id,
      coverPhotoId: photo.id,
    });

    await removeContent(await createTestStudent(), 'class', yogaClass);

    expect(JSON.stringify(await fetchClass(teacher, yogaClass))).not.toContain('Offensive');
    expect((await anonymousApi.get(photo.url)).status).toBe(404);
  });

  it('cancels and refunds its bookings', async () => {
    const { student, yogaClass, booking } = await createPaidBooking('card');

    await removeContent(student, 'class', yogaClass);
    await server.runDueJobs();

    expect(await fetchBooking(student, booking)).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refunded',
    });
  });

  it('keeps the payments of a class that has ended', async () => {
    const { student, yogaClass, booking } = await createPaidBooking('card');
    await runJobsAfter({ days: 5 });

    await removeContent(student, 'class', yogaClass);

    expect(await fetchBooking(student, booking)).toMatchObject({
      paymentStatus: 'paid',
      class: { title: 'Removed class' },
    });
  });

  it('removes every date of its series from Discover', async () => {
    const { classes } = await createTestSeries();
    const student = await createTestStudent();

    await removeContent(student, 'class', classes[1]);

    expect((await student.api.get('/classes')).body.items).toEqual([]);
  });

  it('prevents an extension of its series from a date that has ended', async () => {
    const { teacher, seriesId, classes } = await createTestSeries();
    await runJobsAfter({ days: 5 });
    await removeContent(await createTestStudent(), 'class', classes[1]);

    const response = await teacher.api
      .post(`/series/${seriesId}/extension`)
      .send({ endDate: '2027-07-17' });

    expect(response.status).toBe(404);
  });
});
