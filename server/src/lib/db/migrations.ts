import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { getDatabaseUrl } from '../config';
import { logger } from '../logger';
import { checkDatabaseConnection } from './client';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../../migrations');

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(): Promise<string[]> {
  await checkDatabaseConnection();
  const migrations = await runner({
    databaseUrl: getDatabaseUrl(),
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  return migrations.map((migration) => migration.name);
}
