import pg from 'pg';
import { assertDatabaseReachable } from '../src/database/pool.js';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the `postgres` database of the server at `databaseUrl`. Returns the row count. */
async function executeAdminStatement(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<number> {
  const pool = new pg.Pool({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
  try {
    await assertDatabaseReachable(pool);
    return (await pool.query(sql, values)).rowCount ?? 0;
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const rowCount = await executeAdminStatement(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount > 0) return;
  await executeAdminStatement(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(templateName)}
     ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await executeAdminStatement(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
