import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { getPool, rethrowDatabaseError } from '../db/client';
import { RateLimitError } from '../errors';

const MAX_ADDRESS_LENGTH = 45;

interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowS: number;
}

interface RateLimiter {
  /** Throws a 429 error once `key` exceeds the limit. */
  countRequest: (key: string) => Promise<void>;
  resetCounter: (key: string) => Promise<void>;
}

/**
 * Returns the last `X-Forwarded-For` entry. The reverse proxy overwrites that header, and
 * Next.js sets it to the socket address when it is absent.
 */
export function getClientAddress(request: Request): string {
  const addresses = (request.headers.get('X-Forwarded-For') ?? '').split(',');
  return addresses[addresses.length - 1].trim().slice(0, MAX_ADDRESS_LENGTH);
}

/** The counters are stored in PostgreSQL, so a limit holds across processes. */
export function createRateLimiter({ name, maxRequestCount, windowS }: RateLimit): RateLimiter {
  let store: RateLimiterPostgres | undefined;

  // Created on first use, because the build loads route modules without DATABASE_URL.
  function getStore(): RateLimiterPostgres {
    store ??= new RateLimiterPostgres({
      storeClient: getPool(),
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: maxRequestCount,
      duration: windowS,
      inMemoryBlockOnConsumed: maxRequestCount + 1,
    });
    return store;
  }

  function rethrowRejection(rejection: unknown): never {
    if (!(rejection instanceof RateLimiterRes)) rethrowDatabaseError(rejection);
    throw new RateLimitError(
      `${name} allows at most ${maxRequestCount} requests in ${windowS} s`,
      rejection.msBeforeNext,
    );
  }

  return {
    countRequest: async (key) => {
      await getStore().consume(key).catch(rethrowRejection);
    },
    resetCounter: async (key) => {
      await getStore().delete(key).catch(rethrowDatabaseError);
    },
  };
}
