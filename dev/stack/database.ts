import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { closePool, rethrowDatabaseError } from '@server/lib/db/client';
import { applyMigrations } from '@server/lib/db/migrations';
import { getDatabaseUrl } from '@server/lib/config';
import { getDevDatabaseUrl } from './environment';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server at `databaseUrl`. */
async function runMaintenanceQuery(databaseUrl: string, statement: string): Promise<unknown[]> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(rethrowDatabaseError);
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Sets this process's `DATABASE_URL`, creates that database if it is missing and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await closePool();
  process.env.DATABASE_URL = databaseUrl;
  const databaseName = decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
  const existingDatabases = await runMaintenanceQuery(
    databaseUrl,
    `SELECT 1 FROM pg_database WHERE datname = ${pg.escapeLiteral(databaseName)}`,
  );
  if (existingDatabases.length === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  await applyMigrations();
}

/** Prepares a new database on the server at `DATABASE_URL` and makes this process use it. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `staulotse_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await prepareDatabase(url);
  return {
    url,
    drop: async () => {
      await closePool();
      await runMaintenanceQuery(url, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
