import { trafficNoticeHandlers } from '@server/lib/admin/records';

export const { PATCH, DELETE } = trafficNoticeHandlers;
