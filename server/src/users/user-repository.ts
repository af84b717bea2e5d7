import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
  type Transaction,
} from '../database/queries.js';
import { normalizeSearchText } from '../text/normalize-search-text.js';
import type { TeacherProfile, User } from './user-schemas.js';

const SELECT_USER = `
  SELECT
    users.id,
    users.email,
    users.display_name AS "displayName",
    users.photo_id AS "photoId",
    '/photos/' || users.photo_id AS "photoUrl",
    users.bio,
    users.home_city AS "homeCity",
    users.home_lat AS "homeLat",
    users.home_lng AS "homeLng",
    users.is_teacher AS "isTeacher",
    users.display_name <> '' AS "isProfileComplete",
    users.social_links AS "socialLinks",
    json_build_object(
      'userId', users.id,
      'styles', teacher_profiles.styles,
      'yearsExperience', teacher_profiles.years_experience,
      'stripeAccountId', teacher_profiles.stripe_account_id,
      'stripeReady', teacher_profiles.stripe_ready,
      'paypalEmail', teacher_profiles.paypal_email,
      'acceptsCash', teacher_profiles.accepts_cash
    ) AS "teacherProfile",
    users.created_at AS "createdAt"
  FROM users
  JOIN teacher_profiles ON teacher_profiles.user_id = users.id
  WHERE users.id = $1`;

const SELECT_USER_ID = 'SELECT id FROM users WHERE email = $1';

export function getUser(database: Database, userId: string): Promise<User> {
  return queryRow(database, SELECT_USER, [userId]);
}

export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  // A locking join would return no row after waiting for a deletion, which replaces the profile row.
  await executeStatement(transaction, 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    userId,
  ]);
  return getUser(transaction, userId);
}

export async function findUserIdByEmail(database: Database, email: string): Promise<string | null> {
  const user = await queryOptionalRow<{ id: string }>(database, SELECT_USER_ID, [email]);
  return user?.id ?? null;
}

export async function findOrInsertUser(
  database: Database,
  email: string,
  now: Date,
): Promise<{ userId: string; isNew: boolean }> {
  const insertedUser = await queryOptionalRow<{ id: string }>(
    database,
    `WITH inserted_user AS (
       INSERT INTO users (email, created_at)
       VALUES ($1, $2)
       ON CONFLICT (email) DO NOTHING
       RETURNING id
     )
     INSERT INTO teacher_profiles (user_id)
     SELECT id FROM inserted_user
     RETURNING user_id AS id`,
    [email, now],
  );
  if (insertedUser) return { userId: insertedUser.id, isNew: true };

  const existingUser = await queryRow<{ id: string }>(database, SELECT_USER_ID, [email]);
  return { userId: existingUser.id, isNew: false };
}

export async function saveUser(database: Database, user: User): Promise<void> {
  await executeStatement(
    database,
    `UPDATE users
     SET display_name = $2, normalized_display_name = $3, photo_id = $4, bio = $5,
         home_city = $6, home_lat = $7, home_lng = $8, is_teacher = $9, social_links = $10
     WHERE id = $1`,
    [
      user.id,
      user.displayName,
      normalizeSearchText(user.displayName),
      user.photoId,
      user.bio,
      user.homeCity,
      user.homeLat,
      user.homeLng,
      user.isTeacher,
      JSON.stringify(user.socialLinks),
    ],
  );
}

export async function saveTeacherProfile(
  database: Database,
  profile: TeacherProfile,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE teacher_profiles
     SET styles = $2, years_experience = $3, paypal_email = $4, accepts_cash = $5
     WHERE user_id = $1`,
    [
      profile.userId,
      profile.styles,
      profile.yearsExperience,
      profile.paypalEmail,
      profile.acceptsCash,
    ],
  );
}

export async function hasUpcomingClasses(
  database: Database,
  teacherId: string,
  now: Date,
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `SELECT id
     FROM classes
     WHERE teacher_id = $1
       AND status = 'published'
       AND starts_at + duration_min * interval '1 minute' > $2
     LIMIT 1`,
    [teacherId, now],
  );
  return row !== null;
}
