import type { Pool } from 'pg';
import { assertNoBlock } from '../blocks/block-access.js';
import type { Publication } from '../classes/class-jobs.js';
import { hasTeacherProfile } from '../discovery/teacher-repository.js';
import { ApiError } from '../http/api-error.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { insertFollow, listUnnotifiedFollowers } from './follow-repository.js';

const NOTIFICATION_BATCH_SIZE = 500;

export async function followTeacher(pool: Pool, userId: string, teacherId: string): Promise<void> {
  if (teacherId === userId) throw new ApiError('forbidden', "teacherId is the caller's own id");
  if (!(await hasTeacherProfile(pool, teacherId))) {
    throw new ApiError('not_found', `No teacher has teacherId ${teacherId}`);
  }
  await assertNoBlock(pool, userId, teacherId);
  await insertFollow(pool, userId, teacherId);
}

/** Each batch commits on its own. A repeated run skips the followers who were notified. */
export async function notifyFollowers(
  pool: Pool,
  { classId, classCount }: Publication,
): Promise<void> {
  let followers: { id: string }[] = [];
  do {
    const lastId = followers.at(-1)?.id;
    followers = await listUnnotifiedFollowers(pool, classId, lastId, NOTIFICATION_BATCH_SIZE);
    await createNotifications(
      pool,
      followers.map(({ id }) => ({
        type: 'class_published',
        userId: id,
        classId,
        details: { classCount },
      })),
    );
  } while (followers.length === NOTIFICATION_BATCH_SIZE);
}
