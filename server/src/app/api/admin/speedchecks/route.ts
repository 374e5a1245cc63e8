import { speedCheckHandlers } from '@server/lib/admin/records';

export const { GET, POST } = speedCheckHandlers;
