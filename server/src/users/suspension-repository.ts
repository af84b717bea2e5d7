import { executeStatement, queryRow, type Transaction } from '../database/queries.js';

/** The lock orders the caller and a concurrent suspension or reinstatement. */
export function lockSuspensionStatus(
  transaction: Transaction,
  userId: string,
): Promise<{ isSuspended: boolean }> {
  return queryRow(
    transaction,
    'SELECT suspended_at IS NOT NULL AS "isSuspended" FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
}

/** Returns false when the user is unknown, deleted or already in that state. */
export async function saveSuspendedAt(
  transaction: Transaction,
  userId: string,
  suspendedAt: Date | null,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `UPDATE users
     SET suspended_at = $2
     WHERE id = $1 AND deleted_at IS NULL AND (suspended_at IS NULL) <> ($2::timestamptz IS NULL)`,
    [userId, suspendedAt],
  );
  return rowCount === 1;
}
