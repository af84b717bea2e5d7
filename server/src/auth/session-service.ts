import { randomBytes } from 'node:crypto';
import { subHours } from 'date-fns';
import type { Database } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { hashSecret } from './hash-secret.js';
import {
  deleteSessionsUnusedSince,
  findSession,
  insertSession,
  updateLastUsedAt,
} from './session-repository.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_TIMEOUT_HOURS = 90 * 24;
/** `last_used_at` is written at most this often, so that most requests only read. */
const LAST_USED_RESOLUTION_HOURS = 1;
/** Node's HTTP server ends any request after this long, so none outlives its session by more. */
export const MAX_REQUEST_MINUTES = 5;

export interface Session {
  sessionId: string;
  userId: string;
}

/** Returns the session's token. Only its hash is stored. */
export async function createSession(database: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(database, userId, hashSecret(token), new Date());
  return token;
}

export async function authenticateToken(
  database: Database,
  token: string | undefined,
): Promise<Session> {
  const now = new Date();
  const session = token ? await findSession(database, hashSecret(token)) : null;
  if (!session || session.lastUsedAt <= subHours(now, SESSION_IDLE_TIMEOUT_HOURS)) {
    throw new ApiError('unauthenticated', 'Session token is missing, unknown or expired');
  }
  if (session.lastUsedAt <= subHours(now, LAST_USED_RESOLUTION_HOURS)) {
    await updateLastUsedAt(database, session.sessionId, now);
  }
  return { sessionId: session.sessionId, userId: session.userId };
}

export function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  return deleteSessionsUnusedSince(database, subHours(now, SESSION_IDLE_TIMEOUT_HOURS));
}
