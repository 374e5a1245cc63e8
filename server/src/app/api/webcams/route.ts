import { listWebcams } from '@server/lib/db/webcams';
import { createFeedHandler } from '@server/lib/http/feed';

export const GET = createFeedHandler(listWebcams);
