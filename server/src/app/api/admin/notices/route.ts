import { trafficNoticeHandlers } from '@server/lib/admin/records';

export const { GET, POST } = trafficNoticeHandlers;
