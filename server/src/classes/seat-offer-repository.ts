import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction,
} from '../database/queries.js';
import { WAITLIST_STATUS_COLUMNS, type WaitlistStatus } from './waitlist-status.js';

export interface WaitlistEntryRow {
  studentId: string;
  offerExpiresAt: Date | null;
}

export type SeatOffer = WaitlistEntryRow & { offerExpiresAt: Date };

export function findWaitlistStatus(
  database: Database,
  classId: string,
  studentId: string,
): Promise<WaitlistStatus | null> {
  return queryOptionalRow(
    database,
    `SELECT ${WAITLIST_STATUS_COLUMNS}
     FROM waitlist_entries
     WHERE class_id = $1 AND student_id = $2`,
    [classId, studentId],
  );
}

/** Returns those of `classIds` that have a waitlist entry or a reserved seat. */
export function listWaitlistedClasses(
  database: Database,
  classIds: string[],
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    `SELECT id
     FROM classes
     WHERE id = ANY($1)
       AND (offered_count > 0 OR EXISTS (SELECT FROM waitlist_entries WHERE class_id = classes.id))`,
    [classIds],
  );
}

/** In the order of joining. */
export function listWaitlistEntries(
  database: Database,
  classId: string,
): Promise<WaitlistEntryRow[]> {
  return queryRows(
    database,
    `SELECT student_id AS "studentId", offer_expires_at AS "offerExpiresAt"
     FROM waitlist_entries
     WHERE class_id = $1
     ORDER BY sequence_number`,
    [classId],
  );
}

export async function deleteWaitlistEntries(
  transaction: Transaction,
  classIds: string[],
  studentIds: string[],
): Promise<void> {
  await executeStatement(
    transaction,
    'DELETE FROM waitlist_entries WHERE class_id = ANY($1) AND student_id = ANY($2)',
    [classIds, studentIds],
  );
}

/** Replaces all offers of the class, in its entries and in its row. */
export async function saveSeatOffers(
  transaction: Transaction,
  classId: string,
  offers: SeatOffer[],
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH entries AS (
       UPDATE waitlist_entries
       SET offer_expires_at = ($3::timestamptz[])[array_position($2::uuid[], student_id)]
       WHERE class_id = $1 AND (offer_expires_at IS NOT NULL OR student_id = ANY($2))
     )
     UPDATE classes SET offered_student_ids = $2 WHERE id = $1`,
    [
      classId,
      offers.map(({ studentId }) => studentId),
      offers.map(({ offerExpiresAt }) => offerExpiresAt),
    ],
  );
}

/** Lets a lower `capacity` pass the class's constraint. `updateSeatOffers` must follow. */
export async function releaseExcessOffers(
  transaction: Transaction,
  classId: string,
  capacity: number,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE classes
     SET offered_student_ids = offered_student_ids[1 : $2 - enrolled_count]
     WHERE id = $1 AND enrolled_count + offered_count > $2`,
    [classId, capacity],
  );
}
