import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { DatabaseUnavailableError } from '../errors';
import { runQuery } from './client';

it('classifies a deadlock as a failure that the client may retry', async () => {
  await expect(runQuery(sql`DO 'BEGIN RAISE deadlock_detected; END'`)).rejects.toBeInstanceOf(
    DatabaseUnavailableError,
  );
});
