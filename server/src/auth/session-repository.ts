import { executeStatement, queryOptionalRow, type Database } from '../database/queries.js';

interface SessionRow {
  sessionId: string;
  userId: string;
  lastUsedAt: Date;
}

export async function insertSession(
  database: Database,
  userId: string,
  tokenHash: Buffer,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO sessions (user_id, token_hash, last_used_at) VALUES ($1, $2, $3)',
    [userId, tokenHash, now],
  );
}

export function findSession(database: Database, tokenHash: Buffer): Promise<SessionRow | null> {
  return queryOptionalRow(
    database,
    `SELECT id AS "sessionId", user_id AS "userId", last_used_at AS "lastUsedAt"
     FROM sessions
     WHERE token_hash = $1`,
    [tokenHash],
  );
}

export async function updateLastUsedAt(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<void> {
  await executeStatement(database, 'UPDATE sessions SET last_used_at = $2 WHERE id = $1', [
    sessionId,
    now,
  ]);
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteSessionsUnusedSince(database: Database, cutoff: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE last_used_at <= $1', [cutoff]);
}
