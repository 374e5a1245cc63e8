import { SHARED_CACHE_CONTROL } from '@server/lib/http/feed';
import { createHandler } from '@server/lib/http/handler';
import { parsePathId } from '@server/lib/http/request';
import { createSnapshotResponse } from '@server/lib/webcams/snapshotResponse';
import { getDetailSnapshot } from '@server/lib/webcams/viewerCache';

// Lets nginx refresh a watched webcam in the background, so that no poll waits for the provider.
const CACHE_CONTROL = `${SHARED_CACHE_CONTROL}, stale-while-revalidate=2`;

export const GET = createHandler(async ({ request, params }) => {
  const snapshot = await getDetailSnapshot(parsePathId(params.id));
  return createSnapshotResponse(request, snapshot, CACHE_CONTROL);
});
