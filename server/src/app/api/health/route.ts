import { checkDatabaseConnection } from '@server/lib/db/client';
import { createHandler } from '@server/lib/http/handler';

export const GET = createHandler(async () => {
  await checkDatabaseConnection();
  return Response.json({ status: 'ok' });
});
