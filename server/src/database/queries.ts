import pg, { type Pool, type PoolClient, type QueryResultRow } from 'pg';

/** A client between BEGIN and COMMIT. A function that takes row locks requires one. */
export type Transaction = PoolClient;
export type Database = Pool | Transaction;

const DEADLOCK_ERROR_CODE = '40P01';

const statementNamesBySql = new Map<string, string>();

/**
 * Each connection prepares a named statement once, and keeps it until the connection closes.
 * So `sql` must come from a bounded set of texts: values belong in parameters.
 */
function getStatementName(sql: string): string {
  const name = statementNamesBySql.get(sql) ?? `statement_${statementNamesBySql.size}`;
  statementNamesBySql.set(sql, name);
  return name;
}

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await database.query<Row>({ name: getStatementName(sql), text: sql, values });
  return result.rows;
}

/** For a query whose best plan depends on its values: PostgreSQL plans it on every call. */
export async function queryRowsUnprepared<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await database.query<Row>(sql, values);
  return result.rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const rows = await queryRows<Row>(database, sql, values);
  return rows[0] ?? null;
}

/** For a statement that always returns a row; its absence is a programming error. */
export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (row === null) throw new Error(`Expected one row, received none: ${sql}`);
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<number> {
  const result = await database.query({ name: getStatementName(sql), text: sql, values });
  return result.rowCount ?? 0;
}

async function attemptTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a lost connection, which also ends the transaction.
    await client.query('ROLLBACK').catch(() => {
      throw error;
    });
    throw error;
  } finally {
    client.release();
  }
}

/**
 * `operation` must act through `transaction` only. A second pool client can exhaust the pool, and
 * `operation` runs again when PostgreSQL aborts it to end a deadlock.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await attemptTransaction(pool, operation);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== DEADLOCK_ERROR_CODE) throw error;
    return attemptTransaction(pool, operation);
  }
}
