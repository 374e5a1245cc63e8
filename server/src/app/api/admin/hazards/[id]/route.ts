import { hazardSpotHandlers } from '@server/lib/admin/records';

export const { PATCH, DELETE } = hazardSpotHandlers;
