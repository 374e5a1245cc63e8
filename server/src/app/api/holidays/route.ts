import { createFeedHandler } from '@server/lib/http/feed';
import { listPublicHolidays } from '@server/lib/publicHolidays';

export const GET = createFeedHandler(listPublicHolidays);
