import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../database/queries.js';
import { createPage, type Page, type PageQuery } from '../http/pagination.js';
import type { BlockedUser, BlockStatus } from './block-schemas.js';

/** Returns an SQL condition: one of the two users blocks the other. Both arguments are SQL. */
export function buildBlockExistsSql(firstUserId: string, secondUserId: string): string {
  return `EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id, blocked_id)
      IN ((${firstUserId}, ${secondUserId}), (${secondUserId}, ${firstUserId}))
  )`;
}

export async function hasBlockBetween(
  database: Database,
  firstUserId: string,
  secondUserId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(database, `SELECT WHERE ${buildBlockExistsSql('$1', '$2')}`, [
    firstUserId,
    secondUserId,
  ]);
  return row !== null;
}

export function getBlockStatus(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<BlockStatus> {
  return queryRow(
    database,
    'SELECT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2) AS "isBlocked"',
    [blockerId, blockedId],
  );
}

/** Returns false when `blockedId` is `blockerId` itself, unknown or deleted. */
export async function upsertBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO blocks (blocker_id, blocked_id, created_at)
     SELECT $1, id, $3
     FROM users
     WHERE id = $2 AND id <> $1 AND deleted_at IS NULL
     ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = $3`,
    [blockerId, blockedId, now],
  );
  return rowCount === 1;
}

export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

export async function listBlockedUsers(
  database: Database,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedUser>> {
  const rows = await queryRows<BlockedUser>(
    database,
    `SELECT
       users.id,
       users.display_name AS "displayName",
       '/photos/' || users.photo_id AS "photoUrl",
       blocks.created_at AS "blockedAt"
     FROM blocks
     JOIN users ON users.id = blocks.blocked_id
     WHERE blocks.blocker_id = $1
       AND ($2::timestamptz IS NULL OR (blocks.created_at, blocks.blocked_id) < ($2, $3))
     ORDER BY blocks.created_at DESC, blocks.blocked_id DESC
     LIMIT $4`,
    [blockerId, cursor?.timestamp, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ blockedAt, id }) => [blockedAt, id]);
}

export function lockPublishedClasses(
  transaction: Transaction,
  teacherIds: string[],
): Promise<{ id: string; teacherId: string }[]> {
  return queryRows(
    transaction,
    `SELECT id, teacher_id AS "teacherId"
     FROM classes
     WHERE teacher_id = ANY($1) AND status = 'published'
     ORDER BY id
     FOR NO KEY UPDATE`,
    [teacherIds],
  );
}
