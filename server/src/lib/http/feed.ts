import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { createThrottledLoader } from '../throttledLoader';
import { requiresGzipBody } from './feedEncoding';
import { createHandler, type RouteHandler } from './handler';

const SNAPSHOT_MAX_AGE_MS = 1000;
export const SHARED_CACHE_CONTROL = 'public, max-age=0, s-maxage=1';

const compressWithGzip = promisify(gzip);

interface FeedSnapshot {
  etag: string;
  json: Buffer<ArrayBuffer>;
  gzippedJson: Buffer<ArrayBuffer>;
}

export function createEtag(content: Uint8Array): string {
  return `W/"${createHash('sha1').update(content).digest('base64url')}"`;
}

/** Weak comparison of `etag` with the request's `If-None-Match`. */
export function matchesEtag(request: Request, etag: string): boolean {
  return request.headers.get('If-None-Match')?.includes(etag.replace('W/', '')) ?? false;
}

function createFeedResponse(request: Request, snapshot: FeedSnapshot): Response {
  const headers = new Headers({
    ETag: snapshot.etag,
    'Cache-Control': SHARED_CACHE_CONTROL,
    Vary: 'Accept-Encoding',
  });
  if (matchesEtag(request, snapshot.etag)) return new Response(null, { status: 304, headers });
  headers.set('Content-Type', 'application/json');
  return new Response(requiresGzipBody(request) ? snapshot.gzippedJson : snapshot.json, {
    headers,
  });
}

/** Serves a regional feed from a compressed snapshot. `loadRows` runs at most once a second. */
export function createFeedHandler(loadRows: (now: Date) => Promise<unknown[]>): RouteHandler {
  let snapshot: FeedSnapshot | undefined;

  const getSnapshot = createThrottledLoader(async () => {
    const json = Buffer.from(JSON.stringify(await loadRows(new Date())));
    if (!snapshot?.json.equals(json)) {
      snapshot = { json, etag: createEtag(json), gzippedJson: await compressWithGzip(json) };
    }
    return snapshot;
  }, SNAPSHOT_MAX_AGE_MS);

  const handleRequest = createHandler(async ({ request }) =>
    createFeedResponse(request, await getSnapshot()),
  );

  return async (request, context) => {
    const response = await handleRequest(request, context);
    if (response.status < 400 || !requiresGzipBody(request)) return response;
    // The Content-Encoding rule applies to an error response too.
    return new Response(await compressWithGzip(await response.text()), response);
  };
}
