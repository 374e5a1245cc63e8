import { getConfig, listUnconfiguredUpstreams } from './config';
import { getErrorMessage } from './errors';
import { logger } from './logger';

/** Exits the process if the configuration is invalid, and logs each disabled upstream. */
export function checkConfigAtStartup(): void {
  try {
    for (const upstream of listUnconfiguredUpstreams(getConfig())) {
      logger.warn({ upstream }, 'Upstream is not configured and is disabled');
    }
  } catch (error) {
    logger.fatal(getErrorMessage(error));
    process.exit(1);
  }
}
