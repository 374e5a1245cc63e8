import { profilePatchSchema } from '@staulotse/core/schemas/profile';
import { deleteUser, updateProfile } from '@server/lib/db/users';
import { createCommuterHandler, createNoContentResponse } from '@server/lib/http/handler';
import { parseJsonBody } from '@server/lib/http/request';

export const GET = createCommuterHandler(async ({ user }) => Response.json(user));

export const PATCH = createCommuterHandler(async ({ request, user }) => {
  const patch = await parseJsonBody(request, profilePatchSchema);
  return Response.json(await updateProfile(user.id, patch));
});

export const DELETE = createCommuterHandler(async ({ user }) => {
  await deleteUser(user.id);
  return createNoContentResponse();
});
