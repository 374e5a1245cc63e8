import { DAY_MS } from '@staulotse/core/duration';
import { typicalDelaySchema } from '@staulotse/core/schemas/typicalDelay';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  dehydrate,
  QueryClient,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import * as z from 'zod';
import { combineSubscriptions } from '../lifecycle';
import type { Unsubscribe } from '../services/common';
import type { PhoneStorage } from '../stores/phoneStorage';
import { FEED_NAMES, FEED_ROW_SCHEMAS } from './feeds';
import { TYPICAL_DELAY_QUERY_NAME } from './typicalDelay';

const CACHE_FORMAT_VERSION = '1';
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);

/** The queries that are persisted, by the first element of their key. */
const PERSISTED_QUERIES = new Map<unknown, { dataSchema: z.ZodType; maxAgeMs: number }>(
  FEED_NAMES.map((name) => [
    name,
    {
      dataSchema: z.object({ etag: z.string().nullable(), rows: z.array(FEED_ROW_SCHEMAS[name]) }),
      maxAgeMs: Infinity,
    },
  ]),
);
// Every edit of the route creates new keys, so these entries must expire.
PERSISTED_QUERIES.set(TYPICAL_DELAY_QUERY_NAME, {
  dataSchema: typicalDelaySchema,
  maxAgeMs: 14 * DAY_MS,
});

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()),
  state: z.object({
    data: z.unknown(),
    dataUpdatedAt: z.number().positive().max(MAX_TIMESTAMP_MS),
  }),
});

interface QueryCache {
  queryClient: QueryClient;
  /** Writes each change to storage. */
  start(): Unsubscribe;
}

function createQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, retry: 1 } } });
}

/** Rebuilds each query from its validated data and drops those that are corrupt or expired. */
function deserializeCache(json: string): PersistedClient {
  const storedClient: PersistedClient = JSON.parse(json);
  const storedQueries = storedClient.clientState.queries.flatMap(
    (query) => storedQuerySchema.safeParse(query).data ?? [],
  );
  const validatedClient = createQueryClient();
  for (const { queryKey, state } of storedQueries) {
    const rule = PERSISTED_QUERIES.get(queryKey[0]);
    if (!rule || Date.now() - state.dataUpdatedAt > rule.maxAgeMs) continue;
    const { success, data } = rule.dataSchema.safeParse(state.data);
    if (success) validatedClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
  return { ...storedClient, clientState: dehydrate(validatedClient) };
}

// The library's default keeps only successful queries, so one failed poll would erase good data.
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && PERSISTED_QUERIES.has(queryKey[0]);
}

// `persistQueryClientSubscribe` would rewrite the whole cache on every webcam poll.
function changesPersistedQuery({ type, query }: QueryCacheNotifyEvent): boolean {
  return ['updated', 'removed'].includes(type) && PERSISTED_QUERIES.has(query.queryKey[0]);
}

export async function loadQueryCache(storage: PhoneStorage): Promise<QueryCache> {
  const queryClient = createQueryClient();
  const persistOptions = {
    queryClient,
    buster: CACHE_FORMAT_VERSION,
    persister: createAsyncStoragePersister({
      storage,
      key: 'staulotse.query-cache',
      deserialize: deserializeCache,
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
  // An unreadable cache is removed by the library, and the app starts without it.
  await persistQueryClientRestore({ ...persistOptions, maxAge: Infinity }).catch(console.warn);
  // Restored data is drawn at once and revalidated on first use, however recent it is.
  await queryClient.invalidateQueries();

  return {
    queryClient,
    start: () =>
      combineSubscriptions(
        queryClient.getQueryCache().subscribe((event) => {
          if (changesPersistedQuery(event)) void persistQueryClientSave(persistOptions);
        }),
        () => void queryClient.cancelQueries(),
      ),
  };
}
