import { queryOptionalRow, type Database } from '../database/queries.js';
import type { SubjectKey, SubjectType } from './report-schemas.js';

export interface Subject {
  authorId: string;
  /** Every text that the author wrote, one field a line. */
  content: string;
  photoId: string | null;
}

/** Each selects subject `$1` if user `$2` can see it and is not its author. */
const SQL_BY_SUBJECT_TYPE: Record<SubjectType, string> = {
  user: `
    SELECT
      id AS "authorId",
      concat_ws(
        chr(10), display_name, bio, home_city, array_to_string(styles, ', '),
        (SELECT string_agg(link ->> 'url', ' ') FROM jsonb_array_elements(social_links) AS link)
      ) AS content,
      photo_id AS "photoId"
    FROM users
    JOIN teacher_profiles ON teacher_profiles.user_id = users.id
    WHERE id = $1 AND id <> $2 AND deleted_at IS NULL`,
  class: `
    SELECT
      teacher_id AS "authorId",
      concat_ws(
        chr(10), title, categories.name, description, address, language, what_to_bring, cancel_reason
      ) AS content,
      cover_photo_id AS "photoId"
    FROM classes
    JOIN categories ON categories.id = classes.category_id
    WHERE classes.id = $1 AND teacher_id <> $2 AND status <> 'draft'`,
  message: `
    SELECT sender_id AS "authorId", body AS content, NULL AS "photoId"
    FROM messages
    WHERE id = $1 AND recipient_id = $2`,
  review: `
    SELECT student_id AS "authorId", rating || '/5' || chr(10) || text AS content, NULL AS "photoId"
    FROM reviews
    WHERE id = $1 AND student_id <> $2`,
  review_reply: `
    SELECT teacher_id AS "authorId", reply AS content, NULL AS "photoId"
    FROM reviews
    WHERE id = $1 AND teacher_id <> $2 AND reply IS NOT NULL`,
};

export function findSubject(
  database: Database,
  reporterId: string,
  { subjectType, subjectId }: SubjectKey,
): Promise<Subject | null> {
  return queryOptionalRow(database, SQL_BY_SUBJECT_TYPE[subjectType], [subjectId, reporterId]);
}
