import { favouritesInputSchema } from '@staulotse/core/schemas/webcam';
import { listFavourites, replaceFavourites } from '@server/lib/db/favourites';
import { createCommuterHandler } from '@server/lib/http/handler';
import { parseJsonBody } from '@server/lib/http/request';

export const GET = createCommuterHandler(async ({ user }) =>
  Response.json(await listFavourites(user.id)),
);

export const PUT = createCommuterHandler(async ({ request, user, now }) => {
  const { webcamIds } = await parseJsonBody(request, favouritesInputSchema);
  return Response.json(await replaceFavourites(user.id, webcamIds, now));
});
