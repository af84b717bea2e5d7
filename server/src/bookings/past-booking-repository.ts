import { queryRows, type Database } from '../database/queries.js';
import { IS_UPCOMING_CONDITION } from './booking-repository.js';
import type { PastBookingFields } from './booking-schemas.js';

/** An upcoming booking has no entry. */
export async function getPastFieldsByBookingId(
  database: Database,
  bookingIds: string[],
  now: Date,
): Promise<Map<string, PastBookingFields>> {
  if (bookingIds.length === 0) return new Map();
  const rows = await queryRows<PastBookingFields & { id: string }>(
    database,
    `SELECT
       bookings.id,
       CASE WHEN reviews.id IS NOT NULL
         THEN json_build_object('id', reviews.id, 'rating', rating, 'text', text, 'reply', reply)
       END AS review,
       bookings.status IN ('confirmed', 'attended')
         AND reviews.id IS NULL
         AND teachers.deleted_at IS NULL AS "canReview",
       teachers.is_teacher AND teachers.suspended_at IS NULL AS "canBookAgain",
       CASE WHEN classes.status = 'published' AND classes.starts_at > $2
         THEN classes.id
         ELSE (
           SELECT id
           FROM classes AS series_classes
           WHERE series_id = classes.series_id AND status = 'published' AND starts_at > $2
           ORDER BY starts_at
           LIMIT 1
         )
       END AS "nextClassId"
     FROM bookings
     JOIN classes ON classes.id = bookings.class_id
     JOIN users AS teachers ON teachers.id = classes.teacher_id
     LEFT JOIN reviews ON reviews.booking_id = bookings.id
     WHERE bookings.id = ANY($1) AND NOT ${IS_UPCOMING_CONDITION}`,
    [bookingIds, now],
  );
  return new Map(rows.map(({ id, ...fields }) => [id, fields]));
}
