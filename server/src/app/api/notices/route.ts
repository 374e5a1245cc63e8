import { listCurrentNotices } from '@server/lib/db/trafficNotices';
import { createFeedHandler } from '@server/lib/http/feed';

export const GET = createFeedHandler(listCurrentNotices);
