import { createTextSchema } from '@staulotse/core/schemas/common';
import * as z from 'zod';
import { logger } from '../logger';

export const rowListSchema = z.array(z.unknown());

export const nameSchema = createTextSchema(300).transform((name) => name.replace(/\s+/g, ' '));

/** A missing or invalid part of a name is no reason to drop a webcam. */
export const optionalNameSchema = nameSchema.catch('');

/** Drops and logs each invalid row. The log omits the values, which can hold a credential. */
export function parseRows<Row>(
  rows: readonly unknown[],
  schema: z.ZodType<Row>,
  resourceName: string,
): Row[] {
  return rows.flatMap((row, rowIndex) => {
    const result = schema.safeParse(row);
    if (result.success) return [result.data];
    const [{ path, message }] = result.error.issues;
    logger.warn(
      { resourceName, rowIndex, field: path.join('.'), reason: message },
      'Invalid webcam catalogue row dropped',
    );
    return [];
  });
}
