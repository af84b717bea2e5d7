import { queryOptionalRow, queryRows, type Database } from '../database/queries.js';
import { buildTeacherRatingSql } from '../users/teacher-rating.js';
import type { Teacher } from './teacher-schemas.js';

/** A user who has turned off "I teach" keeps the profile that their past classes link to. */
const HAS_TEACHER_PROFILE_CONDITION = `
  users.deleted_at IS NULL
  AND users.suspended_at IS NULL
  AND (
    users.is_teacher
    OR EXISTS (SELECT FROM classes WHERE teacher_id = $1 AND status <> 'draft')
  )`;

export async function hasTeacherProfile(database: Database, userId: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `SELECT id FROM users WHERE id = $1 AND ${HAS_TEACHER_PROFILE_CONDITION}`,
    [userId],
  );
  return row !== null;
}

export function findTeacher(
  database: Database,
  teacherId: string,
  now: Date,
  viewerId?: string,
): Promise<Teacher | null> {
  return queryOptionalRow(
    database,
    `SELECT
       users.id,
       users.display_name AS "displayName",
       '/photos/' || users.photo_id AS "photoUrl",
       users.bio,
       users.home_city AS "homeCity",
       users.social_links AS "socialLinks",
       teacher_profiles.styles,
       teacher_profiles.years_experience AS "yearsExperience",
       ${buildTeacherRatingSql('users.id')} AS rating,
       EXISTS (SELECT FROM follows WHERE follower_id = $3 AND teacher_id = $1) AS "isFollowed",
       (
         SELECT count(*) FROM class_search WHERE teacher_id = $1 AND starts_at > $2
       ) AS "upcomingClassCount",
       (
         SELECT count(*) FROM classes WHERE teacher_id = $1 AND status = 'completed'
       ) AS "classesTaughtCount",
       (
         SELECT count(*)
         FROM (
           SELECT DISTINCT bookings.student_id
           FROM classes
           JOIN bookings ON bookings.class_id = classes.id
           WHERE classes.teacher_id = $1
             AND classes.status = 'completed'
             AND bookings.status IN ('confirmed', 'attended')
         ) AS students
       ) AS "studentsServedCount"
     FROM users
     JOIN teacher_profiles ON teacher_profiles.user_id = users.id
     WHERE users.id = $1 AND ${HAS_TEACHER_PROFILE_CONDITION}`,
    [teacherId, now, viewerId],
  );
}

export async function listFollowedTeacherIds(
  database: Database,
  followerId: string | undefined,
): Promise<string[]> {
  const teachers = await queryRows<{ id: string }>(
    database,
    'SELECT teacher_id AS id FROM follows WHERE follower_id = $1',
    [followerId],
  );
  return teachers.map(({ id }) => id);
}
