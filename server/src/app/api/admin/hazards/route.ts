import { hazardSpotHandlers } from '@server/lib/admin/records';

export const { GET, POST } = hazardSpotHandlers;
