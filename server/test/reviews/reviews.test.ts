import { describe, expect, it, vi } from 'vitest';
import { createBookedClass, fetchBooking } from '../support/booking-factories.js';
import { repeatConcurrently } from '../support/concurrency.js';
import { cancelBooking, recordAttendance } from '../support/requests.js';
import { createTestStudent } from '../support/user-factories.js';
import {
  CLASS_END_TIME,
  createEndedClass,
  createRatedTeacher,
  createReviewedClass,
  postReview,
} from './review-factories.js';

describe('POST /bookings/{bookingId}/reviews', () => {
  it.each(['confirmed', 'attended'])(
    'stores the review of a booking that is %s',
    async (status) => {
      const { teacher, student, booking } = await createEndedClass();
      await recordAttendance(teacher, booking, status).expect(200);

      const response = await postReview(student, booking, { rating: 4, text: ' Lovely light. ' });

      expect(response.body).toEqual({
        id: expect.any(String),
        rating: 4,
        text: 'Lovely light.',
        reply: null,
        student: { id: student.id, displayName: 'Maya Okafor', photoUrl: null },
        teacherId: teacher.id,
        classTitle: 'Golden Hour Hatha',
        createdAt: CLASS_END_TIME,
      });
    },
  );

  it('returns review_not_allowed while the class is running', async () => {
    const { student, booking } = await createBookedClass();
    vi.setSystemTime('2027-06-12T07:59:59Z');

    expect((await postReview(student, booking)).body.code).toBe('review_not_allowed');
  });

  it('returns review_not_allowed for a no_show booking', async () => {
    const { teacher, student, booking } = await createEndedClass();
    await recordAttendance(teacher, booking, 'no_show').expect(200);

    expect((await postReview(student, booking)).body.code).toBe('review_not_allowed');
  });

  it('returns review_not_allowed for a cancelled booking', async () => {
    const { student, booking } = await createBookedClass();
    await cancelBooking(student, booking);
    vi.setSystemTime(CLASS_END_TIME);

    expect((await postReview(student, booking)).body.code).toBe('review_not_allowed');
  });

  it('returns review_not_allowed after the teacher deleted the account', async () => {
    const { teacher, student, booking } = await createReviewedClass();
    await teacher.api.delete('/me').expect(204);

    expect((await postReview(student, booking)).body.code).toBe('review_not_allowed');
  });

  it('stores one review when the request is sent 5 times concurrently', async () => {
    const { teacher, student, booking } = await createEndedClass();

    const responses = await repeatConcurrently(5, () => postReview(student, booking));

    expect(responses.filter(({ body }) => body.code === 'already_reviewed')).toHaveLength(4);
    expect((await student.api.get(`/teachers/${teacher.id}/reviews`)).body.items).toHaveLength(1);
  });

  it("returns 404 for another student's booking", async () => {
    const { booking } = await createEndedClass();

    expect((await postReview(await createTestStudent(), booking)).status).toBe(404);
  });

  it.each([
    [{ rating: 0 }, { rating: 'too_small' }],
    [{ rating: 6 }, { rating: 'too_large' }],
    [{ rating: 4.5 }, { rating: 'invalid' }],
    [{ text: 'a'.repeat(1001) }, { text: 'too_long' }],
  ])('returns a field error for invalid input %#', async (fields, expectedErrors) => {
    const { student, booking } = await createEndedClass();

    expect((await postReview(student, booking, fields)).body.fieldErrors).toEqual(expectedErrors);
  });

  it('replaces canReview with the review on the past booking', async () => {
    const { student, review } = await createReviewedClass();

    expect((await student.api.get('/me/bookings?period=past')).body.items).toMatchObject([
      { canReview: false, review: { id: review.id, rating: 5 } },
    ]);
  });
});

describe('PATCH and DELETE /reviews/{reviewId}', () => {
  it('changes only the given field', async () => {
    const { student, review } = await createReviewedClass({ text: 'Lovely light.' });

    const response = await student.api.patch(`/reviews/${review.id}`).send({ rating: 3 });

    expect(response.body).toMatchObject({ rating: 3, text: 'Lovely light.' });
  });

  it('keeps a review editable after the teacher records no_show', async () => {
    const { teacher, student, booking, review } = await createReviewedClass();
    await recordAttendance(teacher, booking, 'no_show').expect(200);

    const response = await student.api.patch(`/reviews/${review.id}`).send({ rating: 1 });

    expect(response.body.rating).toBe(1);
  });

  it('allows a new review after deletion', async () => {
    const { student, booking, review } = await createReviewedClass();

    await student.api.delete(`/reviews/${review.id}`).expect(204);

    expect(await fetchBooking(student, booking)).toMatchObject({ canReview: true, review: null });
  });

  it.each(['patch', 'delete'])("returns 403 for the teacher's %s", async (method) => {
    const { teacher, review } = await createReviewedClass();

    expect((await teacher.api[method](`/reviews/${review.id}`)).status).toBe(403);
  });
});

describe('PUT and DELETE /reviews/{reviewId}/reply', () => {
  it("shows the teacher's reply on the student's booking", async () => {
    const { teacher, student, booking, review } = await createReviewedClass();

    await teacher.api.put(`/reviews/${review.id}/reply`).send({ text: 'Thank you!' }).expect(200);

    expect((await fetchBooking(student, booking)).review.reply).toBe('Thank you!');
  });

  it('deletes the reply and keeps the review', async () => {
    const { teacher, review } = await createReviewedClass();
    await teacher.api.put(`/reviews/${review.id}/reply`).send({ text: 'Thank you!' });

    expect((await teacher.api.delete(`/reviews/${review.id}/reply`)).body).toEqual(review);
  });

  it('returns 403 for a user who is not the teacher', async () => {
    const { student, review } = await createReviewedClass();

    const response = await student.api.put(`/reviews/${review.id}/reply`).send({ text: 'Hello' });

    expect(response.status).toBe(403);
  });
});

describe('GET /teachers/{teacherId}/reviews', () => {
  it('returns each review once across pages', async () => {
    const { teacher } = await createRatedTeacher([3, 4, 5]);
    const path = `/teachers/${teacher.id}/reviews?limit=2`;

    const { body: firstPage } = await teacher.api.get(path);
    const { body: secondPage } = await teacher.api.get(`${path}&cursor=${firstPage.nextCursor}`);

    const ratings = [...firstPage.items, ...secondPage.items].map(({ rating }) => rating);
    expect(ratings.toSorted()).toEqual([3, 4, 5]);
  });
});
