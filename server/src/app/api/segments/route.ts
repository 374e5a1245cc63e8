import { listSegments } from '@server/lib/db/segments';
import { createFeedHandler } from '@server/lib/http/feed';

export const GET = createFeedHandler(() => listSegments());
