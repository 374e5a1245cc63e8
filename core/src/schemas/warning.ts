import * as z from 'zod';

/** A kind is also the id of its Android notification channel. */
export const warningKindSchema = z.enum(['delay', 'speedcheck']);
export type WarningKind = z.infer<typeof warningKindSchema>;
