import * as z from 'zod';

/** Body of `PATCH /admin/webcams/:id`. */
export const webcamVisibilityInputSchema = z.object({
  isHidden: z.boolean('must be true or false'),
});
