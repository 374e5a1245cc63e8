import { listUnexpiredSpeedChecks } from '@server/lib/db/speedChecks';
import { createFeedHandler } from '@server/lib/http/feed';

export const GET = createFeedHandler(listUnexpiredSpeedChecks);
