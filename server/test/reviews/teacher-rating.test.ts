import { describe, expect, it } from 'vitest';
import { deleteReview } from '../../src/reviews/review-repository.js';
import { createTestClass } from '../support/class-factories.js';
import { server } from '../support/test-server.js';
import { createRatedTeacher, fetchTeacherRating } from './review-factories.js';

describe("a teacher's rating", () => {
  it('is the same on the profile, in class details and in search results', async () => {
    const { teacher } = await createRatedTeacher([4, 5]);
    const expectedRating = { average: 4.5, count: 2 };

    const nextClass = await createTestClass(teacher, { startsAt: '2027-06-19T07:00:00Z' });

    expect(await fetchTeacherRating(teacher)).toEqual(expectedRating);
    expect(nextClass.teacherRating).toEqual(expectedRating);
    expect((await teacher.api.get('/classes')).body.items[0].teacherRating).toEqual(expectedRating);
  });

  it('is null after the only review is deleted', async () => {
    const { teacher, reviews } = await createRatedTeacher([2]);

    await deleteReview(server.pool, reviews[0].id);

    expect(await fetchTeacherRating(teacher)).toBeNull();
  });

  it('excludes the reviews of deleted accounts', async () => {
    const { teacher, reviews } = await createRatedTeacher([5, 1, 2]);

    await Promise.all(reviews.slice(1).map(({ student }) => student.api.delete('/me').expect(204)));

    expect(await fetchTeacherRating(teacher)).toEqual({ average: 5, count: 1 });
  });

  it('equals the stored reviews after concurrent edits and deletions', async () => {
    const { teacher, reviews } = await createRatedTeacher([1, 2, 3, 4, 5, 5]);

    await Promise.all([
      ...reviews.flatMap(({ id, student }) =>
        [1, 3, 5].map((rating) => student.api.patch(`/reviews/${id}`).send({ rating })),
      ),
      ...reviews
        .slice(0, 2)
        .flatMap(({ id, student }) => [
          student.api.delete(`/reviews/${id}`),
          deleteReview(server.pool, id),
        ]),
    ]);

    const { rows } = await server.pool.query('SELECT avg(rating)::float8 AS average FROM reviews');
    expect(await fetchTeacherRating(teacher)).toEqual({ average: rows[0].average, count: 4 });
  });
});
