import { executeStatement, queryRows, type Database } from '../database/queries.js';

export async function insertFollow(
  database: Database,
  followerId: string,
  teacherId: string,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO follows (follower_id, teacher_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [followerId, teacherId],
  );
}

export async function deleteFollow(
  database: Database,
  followerId: string,
  teacherId: string,
): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM follows WHERE follower_id = $1 AND teacher_id = $2',
    [followerId, teacherId],
  );
}

/**
 * Lists, by id, the teacher's followers who have no `class_published` notification of the class.
 * It lists nobody once the class is no longer published.
 */
export function listUnnotifiedFollowers(
  database: Database,
  classId: string,
  afterFollowerId: string | undefined,
  limit: number,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    `SELECT follower_id AS id
     FROM follows
     WHERE teacher_id = (SELECT teacher_id FROM classes WHERE id = $1 AND status = 'published')
       AND ($2::uuid IS NULL OR follower_id > $2)
       AND NOT EXISTS (
         SELECT
         FROM notifications
         WHERE deletable_class_id = $1 AND user_id = follower_id AND type = 'class_published'
       )
     ORDER BY follower_id
     LIMIT $3`,
    [classId, afterFollowerId, limit],
  );
}
