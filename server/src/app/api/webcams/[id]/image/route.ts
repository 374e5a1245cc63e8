import * as z from 'zod';
import { SHARED_CACHE_CONTROL } from '@server/lib/http/feed';
import { createHandler } from '@server/lib/http/handler';
import { parsePathId, parseQuery } from '@server/lib/http/request';
import { createSnapshotResponse } from '@server/lib/webcams/snapshotResponse';
import { getImageSnapshot } from '@server/lib/webcams/viewerCache';

// Two minutes is also how long a cache can still serve a frame after its webcam is hidden.
const VERSIONED_CACHE_CONTROL = 'public, max-age=120, immutable';

const imageQuerySchema = z.object({
  size: z.enum(['full', 'thumbnail'], 'must be "full" or "thumbnail"').default('full'),
  v: z.string().max(64, 'must have at most 64 characters').optional(),
});

export const GET = createHandler(async ({ request, params }) => {
  const { size, v: version } = parseQuery(request, imageQuerySchema);
  const snapshot = await getImageSnapshot(parsePathId(params.id), size, version);
  const cacheControl =
    version === snapshot.imageTakenAt ? VERSIONED_CACHE_CONTROL : SHARED_CACHE_CONTROL;
  return createSnapshotResponse(request, snapshot, cacheControl);
});
