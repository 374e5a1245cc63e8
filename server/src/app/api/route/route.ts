import { routeInputSchema } from '@staulotse/core/schemas/route';
import { deleteRoute, getRoute } from '@server/lib/db/routes';
import { createCommuterHandler, createNoContentResponse } from '@server/lib/http/handler';
import { parseJsonBody } from '@server/lib/http/request';
import { saveRoute } from '@server/lib/routes/saveRoute';

export const GET = createCommuterHandler(async ({ user }) =>
  Response.json(await getRoute(user.id)),
);

export const PUT = createCommuterHandler(async ({ request, user }) => {
  const input = await parseJsonBody(request, routeInputSchema);
  return Response.json(await saveRoute(user.id, input));
});

export const DELETE = createCommuterHandler(async ({ user }) => {
  await deleteRoute(user.id);
  return createNoContentResponse();
});
