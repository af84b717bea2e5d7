import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
  type Transaction,
} from '../database/queries.js';
import type { PaymentMethod } from '../money/payment-methods.js';
import { normalizeSearchText } from '../text/normalize-search-text.js';
import type { ClassFields } from './class-schemas.js';
import { CLASS_SUMMARY_COLUMNS, CLASS_SUMMARY_JOINS, type ClassSummary } from './class-summary.js';

export interface StoredClassFields extends ClassFields {
  city: string | null;
}

/** Holds `meetingUrl`, so a response must parse it with a schema first. */
export interface ClassRow extends ClassSummary, StoredClassFields {
  seriesId: string | null;
  cancelReason: string | null;
  /** The students for whom the waitlist reserves a seat. */
  offeredStudentIds: string[];
  revision: number;
  updatedAt: Date;
  teacherYearsExperience: number;
  /** Whether the teacher can receive money by each method. */
  isPayoutReady: Record<PaymentMethod, boolean>;
}

/** The query needs `teacher_profiles`. */
export const PAYOUT_READINESS_COLUMN = `
  json_build_object(
    'card', teacher_profiles.stripe_ready,
    'paypal', teacher_profiles.paypal_email IS NOT NULL,
    'cash', teacher_profiles.accepts_cash
  ) AS "isPayoutReady"`;

/** In the order of `listFieldValues`. */
const FIELD_COLUMNS = `
  title, normalized_title, description, category_id, cover_photo_id, format, starts_at, time_zone,
  duration_min, capacity, price_minor, currency, payment_methods, address, lat, lng, place_id, city,
  meeting_url, level, language, what_to_bring`;
const FIELD_PARAMETERS = `
  $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23, $24`;

function listFieldValues(fields: StoredClassFields): unknown[] {
  return [
    fields.title,
    normalizeSearchText(fields.title),
    fields.description,
    fields.categoryId,
    fields.coverPhotoId,
    fields.format,
    fields.startsAt,
    fields.timeZone,
    fields.durationMin,
    fields.capacity,
    fields.priceMinor,
    fields.currency,
    fields.paymentMethods,
    fields.address,
    fields.lat,
    fields.lng,
    fields.placeId,
    fields.city,
    fields.meetingUrl,
    fields.level,
    fields.language,
    fields.whatToBring,
  ];
}

export function findClass(database: Database, classId: string): Promise<ClassRow | null> {
  return queryOptionalRow(
    database,
    `SELECT
       ${CLASS_SUMMARY_COLUMNS},
       classes.description,
       classes.level,
       classes.language,
       classes.what_to_bring AS "whatToBring",
       classes.series_id AS "seriesId",
       classes.cover_photo_id AS "coverPhotoId",
       classes.payment_methods AS "paymentMethods",
       classes.place_id AS "placeId",
       classes.meeting_url AS "meetingUrl",
       classes.cancel_reason AS "cancelReason",
       classes.offered_student_ids AS "offeredStudentIds",
       classes.revision,
       classes.updated_at AS "updatedAt",
       teacher_profiles.years_experience AS "teacherYearsExperience",
       ${PAYOUT_READINESS_COLUMN}
     FROM classes ${CLASS_SUMMARY_JOINS}
     JOIN teacher_profiles ON teacher_profiles.user_id = classes.teacher_id
     WHERE classes.id = $1`,
    [classId],
  );
}

/** The lock also guards the class's bookings and their payments: every writer takes it first. */
export async function lockClass(
  transaction: Transaction,
  classId: string,
): Promise<ClassRow | null> {
  // A locking join would return no row after waiting for an edit that changed category_id.
  await executeStatement(transaction, 'SELECT FROM classes WHERE id = $1 FOR NO KEY UPDATE', [
    classId,
  ]);
  return findClass(transaction, classId);
}

/** Returns the draft's id. */
export async function insertDraft(
  database: Database,
  teacherId: string,
  fields: StoredClassFields,
  now: Date,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO classes (teacher_id, updated_at, status, ${FIELD_COLUMNS})
     VALUES ($1, $2, 'draft', ${FIELD_PARAMETERS})
     RETURNING id`,
    [teacherId, now, ...listFieldValues(fields)],
  );
  return id;
}

export async function saveClassFields(
  transaction: Transaction,
  yogaClass: ClassRow,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE classes
     SET (${FIELD_COLUMNS}) = (${FIELD_PARAMETERS}),
         revision = CASE WHEN status = 'draft' THEN revision ELSE revision + 1 END,
         updated_at = $2
     WHERE id = $1`,
    [yogaClass.id, now, ...listFieldValues(yogaClass)],
  );
}

export async function saveClassStatus(
  transaction: Transaction,
  classId: string,
  status: 'published' | 'completed',
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    'UPDATE classes SET status = $2, updated_at = $3 WHERE id = $1',
    [classId, status, now],
  );
}

export async function saveClassCancellation(
  transaction: Transaction,
  classId: string,
  reason: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE classes
     SET status = 'cancelled', cancel_reason = $2, revision = revision + 1, updated_at = $3
     WHERE id = $1`,
    [classId, reason, now],
  );
}

export async function deleteClass(transaction: Transaction, classId: string): Promise<void> {
  await executeStatement(transaction, 'DELETE FROM classes WHERE id = $1', [classId]);
}
