import pg from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import { getDatabaseUrl } from '../config';
import { DatabaseUnavailableError } from '../errors';
import { logger } from '../logger';

export type QueryFunction = <Row = never>(statement: Sql) => Promise<Row[]>;

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;
// SQLSTATE classes: connection, authorization, unknown database, deadlock, resources, operator
// intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|40|53|57)/;
const UNDEFINED_TABLE_SQLSTATE = '42P01';

// Next.js evaluates this module again on every reload in development.
const processState = globalThis as { databasePool?: pg.Pool };

/** Makes rows match the API's types: instants are ISO 8601 strings and dates are YYYY-MM-DD. */
function createTypeOverrides(): pg.TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  types.setTypeParser(DATE, String);
  types.setTypeParser(INT8, Number);
  return types;
}

export function createPool(options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: getDatabaseUrl(),
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // Without listeners, a connection that the server closes ends the process. The pool listens
  // only while a connection is idle, so each connection needs its own listener too.
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection failed'));
  });
  return pool;
}

export function getPool(): pg.Pool {
  processState.databasePool ??= createPool({ types: createTypeOverrides() });
  return processState.databasePool;
}

export async function closePool(): Promise<void> {
  await processState.databasePool?.end();
  processState.databasePool = undefined;
}

export function isUndefinedTableError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE;
}

/** Rethrows an error of `pg`, as `DatabaseUnavailableError` unless the statement caused it. */
export function rethrowDatabaseError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    error.severity !== 'FATAL' &&
    !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  throw isStatementError ? error : new DatabaseUnavailableError(error);
}

async function executeStatement<Row>(
  connection: pg.Pool | pg.PoolClient,
  { text, values }: Sql,
): Promise<Row[]> {
  const result = await connection.query(text, values).catch(rethrowDatabaseError);
  return result.rows;
}

export const runQuery: QueryFunction = (statement) => executeStatement(getPool(), statement);

/** Commits when `work` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  work: (runInTransaction: QueryFunction) => Promise<Result>,
): Promise<Result> {
  const client = await getPool().connect().catch(rethrowDatabaseError);
  let isTransactionOpen = true;
  try {
    await executeStatement(client, sql`BEGIN`);
    const result = await work((statement) => executeStatement(client, statement));
    await executeStatement(client, sql`COMMIT`);
    isTransactionOpen = false;
    return result;
  } catch (error) {
    await executeStatement(client, sql`ROLLBACK`);
    isTransactionOpen = false;
    throw error;
  } finally {
    // `release(true)` destroys the connection instead of returning it to the pool.
    client.release(isTransactionOpen);
  }
}

export async function checkDatabaseConnection(): Promise<void> {
  await runQuery(sql`SELECT 1`);
}
