import pino from 'pino';
import { logLevelSchema } from './config';
import { getErrorMessage } from './errors';

/** Keeps only the message and stack: a database error's `detail` can quote a whole row. */
function serializeError(error: unknown): object {
  return {
    message: getErrorMessage(error),
    stack: error instanceof Error ? error.stack : undefined,
  };
}

/** Writes JSON lines to standard output. Never pass a token, a push endpoint or a position. */
export const logger = pino({
  // The start-up check needs a working logger to report an invalid LOG_LEVEL.
  level: logLevelSchema.catch('info').parse(process.env.LOG_LEVEL),
  timestamp: pino.stdTimeFunctions.isoTime,
  formatters: { level: (level) => ({ level }) },
  serializers: { err: serializeError },
});
