import { listStatuses } from '@server/lib/db/segmentStatuses';
import { createFeedHandler } from '@server/lib/http/feed';

export const GET = createFeedHandler(listStatuses);
