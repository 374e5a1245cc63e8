import { listHazardSpots } from '@server/lib/db/hazardSpots';
import { createFeedHandler } from '@server/lib/http/feed';

export const GET = createFeedHandler(listHazardSpots);
