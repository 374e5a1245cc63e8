import { ApiError } from '@server/lib/errors';
import { createHandler } from '@server/lib/http/handler';

const handleUnknownPath = createHandler(async ({ request }) => {
  throw new ApiError('not_found', `No endpoint has the path ${new URL(request.url).pathname}`);
});

export {
  handleUnknownPath as DELETE,
  handleUnknownPath as GET,
  handleUnknownPath as PATCH,
  handleUnknownPath as POST,
  handleUnknownPath as PUT,
};
