import { closePool, isUndefinedTableError } from '../lib/db/client';
import { getErrorMessage } from '../lib/errors';

/** Prints the result of `executeCommand`, or its error message with exit code 1. */
export async function runCommand(executeCommand: () => Promise<string>): Promise<void> {
  try {
    console.log(await executeCommand());
  } catch (error) {
    console.error(getErrorMessage(error));
    if (isUndefinedTableError(error)) console.error('Run `npm run db:migrate` first');
    process.exitCode = 1;
  } finally {
    await closePool();
  }
}
