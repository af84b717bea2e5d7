import { describe, expect, it } from 'vitest';
import { notifyFollowers } from '../../src/follows/follow-service.js';
import { postSeries } from '../series/series-factories.js';
import { fetchNotifications } from '../support/booking-factories.js';
import { createTestClass, createTestDraft } from '../support/class-factories.js';
import { cancelClass } from '../support/requests.js';
import { countRows } from '../support/row-factories.js';
import { server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

const putFollow = (user, teacher) => user.api.put(`/teachers/${teacher.id}/follow`);
const fetchTeacher = async (user, { id }) => (await user.api.get(`/teachers/${id}`)).body;

async function createFollowedTeacher() {
  const [teacher, follower] = await Promise.all([createTestTeacher(), createTestStudent()]);
  await putFollow(follower, teacher).expect(204);
  return { teacher, follower };
}

async function deliverPublications(user) {
  await server.runDueJobs();
  return fetchNotifications(user, 'class_published');
}

describe('PUT and DELETE /teachers/{teacherId}/follow', () => {
  it('sets isFollowed for the follower only', async () => {
    const { teacher, follower } = await createFollowedTeacher();

    expect((await fetchTeacher(follower, teacher)).isFollowed).toBe(true);
    expect((await fetchTeacher(await createTestStudent(), teacher)).isFollowed).toBe(false);
  });

  it('clears isFollowed with one DELETE after a repeated PUT', async () => {
    const { teacher, follower } = await createFollowedTeacher();
    await putFollow(follower, teacher).expect(204);

    await follower.api.delete(`/teachers/${teacher.id}/follow`).expect(204);

    expect((await fetchTeacher(follower, teacher)).isFollowed).toBe(false);
  });

  it("returns 403 for the caller's own id", async () => {
    const teacher = await createTestTeacher();

    expect((await putFollow(teacher, teacher)).status).toBe(403);
  });

  it('returns 404 for a user who does not teach', async () => {
    const { teacher, follower } = await createFollowedTeacher();

    expect((await putFollow(teacher, follower)).status).toBe(404);
  });
});

describe('GET /classes?following=true', () => {
  it('returns no class to a user who follows nobody', async () => {
    const { teacher } = await createFollowedTeacher();
    await createTestClass(teacher);

    expect((await teacher.api.get('/classes?following=true')).body.items).toEqual([]);
  });
});

describe('class_published', () => {
  it("is sent to the teacher's followers only", async () => {
    const { teacher, follower } = await createFollowedTeacher();
    await createFollowedTeacher();

    const yogaClass = await createTestClass(teacher);
    await server.runDueJobs();

    expect(server.sentPushes).toEqual([
      { userId: follower.id, type: 'class_published', refId: yogaClass.id },
    ]);
  });

  it('is sent once for a series, with its number of classes', async () => {
    const { teacher, follower } = await createFollowedTeacher();

    await postSeries(teacher, await createTestDraft(teacher)).expect(201);

    expect(await deliverPublications(follower)).toMatchObject([{ details: { classCount: 4 } }]);
  });

  it('is not sent for a class that is cancelled before the job runs', async () => {
    const { teacher, follower } = await createFollowedTeacher();
    const yogaClass = await createTestClass(teacher);

    await cancelClass(teacher, yogaClass);

    expect(await deliverPublications(follower)).toEqual([]);
  });

  it('is listed but not pushed when newClasses is off', async () => {
    const { teacher, follower } = await createFollowedTeacher();
    await follower.api.patch('/me/notification-settings').send({ newClasses: false });

    await createTestClass(teacher);

    expect(await deliverPublications(follower)).toHaveLength(1);
    expect(server.sentPushes).toEqual([]);
  });

  it('is stored once for each of 1001 followers when the job runs twice', async () => {
    const teacher = await createTestTeacher();
    await server.pool.query(
      `WITH followers AS (
         INSERT INTO users (email, created_at)
         SELECT generate_series(1, 1001) || '@example.com', $2
         RETURNING id
       )
       INSERT INTO follows (follower_id, teacher_id) SELECT id, $1 FROM followers`,
      [teacher.id, new Date()],
    );
    const publication = { classId: (await createTestClass(teacher)).id, classCount: 1 };

    await notifyFollowers(server.pool, publication);
    await notifyFollowers(server.pool, publication);

    expect(await countRows('notifications')).toBe(1001);
  });
});

describe('DELETE /me', () => {
  it.each(['teacher', 'follower'])("deletes the %s's follows", async (role) => {
    const users = await createFollowedTeacher();

    await users[role].api.delete('/me').expect(204);

    expect(await countRows('follows')).toBe(0);
  });

  it("deletes the notifications of the teacher's removed classes", async () => {
    const { teacher, follower } = await createFollowedTeacher();
    await createTestClass(teacher);
    expect(await deliverPublications(follower)).toHaveLength(1);

    await teacher.api.delete('/me').expect(204);

    expect(await deliverPublications(follower)).toEqual([]);
  });
});
