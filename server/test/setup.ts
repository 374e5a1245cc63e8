import { afterAll, beforeEach, vi } from 'vitest';

// The logger reads LOG_LEVEL when it is imported, so the other imports are dynamic.
process.env.LOG_LEVEL ??= 'silent';
const { configureServerEnvironment } = await import('@staulotse/dev/stack/backend');
const { createTemporaryDatabase } = await import('@staulotse/dev/stack/database');
const { deleteAllRows } = await import('./database');

configureServerEnvironment(3000);
const database = await createTemporaryDatabase();

beforeEach(async () => {
  await deleteAllRows();
  // `sendRequest` imports route modules again, so each test starts without in-memory snapshots.
  vi.resetModules();
});

afterAll(database.drop);
