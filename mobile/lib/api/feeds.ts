import { calendarDateSchema } from '@staulotse/core/schemas/common';
import { hazardSpotSchema } from '@staulotse/core/schemas/hazard';
import { trafficNoticeSchema } from '@staulotse/core/schemas/notice';
import { segmentSchema } from '@staulotse/core/schemas/segment';
import { speedCheckSchema } from '@staulotse/core/schemas/speedCheck';
import { segmentStatusSchema } from '@staulotse/core/schemas/status';
import { webcamSchema } from '@staulotse/core/schemas/webcam';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import * as z from 'zod';
import { POLLING_INTERVALS_MS } from '@/constants/polling';

/** The row schema of each regional feed. A feed's name is its path and its query key. */
export const FEED_ROW_SCHEMAS = {
  segments: segmentSchema,
  statuses: segmentStatusSchema,
  hazards: hazardSpotSchema,
  speedchecks: speedCheckSchema,
  webcams: webcamSchema,
  notices: trafficNoticeSchema,
  holidays: calendarDateSchema,
};
export type FeedName = keyof typeof FEED_ROW_SCHEMAS;
export type FeedRow<Name extends FeedName> = z.infer<(typeof FEED_ROW_SCHEMAS)[Name]>;
export const FEED_NAMES = Object.keys(FEED_ROW_SCHEMAS) as FeedName[];

export interface FeedData<Name extends FeedName> {
  etag: string | null;
  rows: FeedRow<Name>[];
}

/** Drops an invalid row. Throws if `body` is not an array or if none of its rows is valid. */
function parseFeedRows<Name extends FeedName>(name: Name, body: unknown): FeedRow<Name>[] {
  const rows = z.array(z.unknown()).parse(body);
  const validRows = rows.flatMap((row) => FEED_ROW_SCHEMAS[name].safeParse(row).data ?? []);
  if (rows.length > 0 && validRows.length === 0) {
    throw new Error(`GET /${name} returned ${rows.length} rows and none is valid`);
  }
  return validRows as FeedRow<Name>[];
}

async function fetchFeed<Name extends FeedName>(
  httpClient: AxiosInstance,
  name: Name,
  cachedData: FeedData<Name> | undefined,
): Promise<FeedData<Name>> {
  const response = await httpClient.get(`/${name}`, {
    headers: { 'If-None-Match': cachedData?.etag },
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304 && cachedData) return cachedData;
  return { etag: response.headers.etag ?? null, rows: parseFeedRows(name, response.data) };
}

export function createFeedQuery<Name extends FeedName>(
  httpClient: AxiosInstance,
  name: Name,
): UseQueryOptions<FeedData<Name>> {
  return {
    queryKey: [name],
    queryFn: ({ client, queryKey }) => fetchFeed(httpClient, name, client.getQueryData(queryKey)),
    staleTime: POLLING_INTERVALS_MS[name],
  };
}
