import { executeStatement, queryOptionalRow, type Database } from '../database/queries.js';

interface SignInCodeRow {
  attemptCount: number;
  expiresAt: Date;
}

export async function replaceSignInCode(
  database: Database,
  email: string,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

export function incrementAttemptCount(
  database: Database,
  email: string,
): Promise<SignInCodeRow | null> {
  return queryOptionalRow(
    database,
    `UPDATE sign_in_codes
     SET attempt_count = attempt_count + 1
     WHERE email = $1
     RETURNING attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
    [email],
  );
}

/** Returns whether `codeHash` matched. Of concurrent callers, only one receives true. */
export async function deleteMatchingSignInCode(
  database: Database,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
    [email, codeHash],
  );
  return rowCount === 1;
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}
