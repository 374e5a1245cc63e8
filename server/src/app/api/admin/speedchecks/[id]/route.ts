import { speedCheckHandlers } from '@server/lib/admin/records';

export const { PATCH, DELETE } = speedCheckHandlers;
