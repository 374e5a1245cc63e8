import type { ImportFailure } from '@staulotse/core/schemas/admin/segment';
import { ApiError } from '../errors';

export class ImportError extends ApiError {
  constructor(
    message: string,
    override readonly details: ImportFailure,
  ) {
    super('invalid_input', message);
  }
}

/** Returns the result of `parse`, or rethrows its 400 error with `reason`. */
export function parseWithReason<Output>(
  reason: ImportFailure['reason'],
  parse: () => Output,
): Output {
  try {
    return parse();
  } catch (error) {
    throw error instanceof ApiError ? new ImportError(error.message, { reason }) : error;
  }
}

export function createFeatureError(
  { index, name }: { index: number; name: string | undefined },
  cause: string,
  reason: ImportFailure['reason'],
): ImportError {
  const feature = name === undefined ? `${index + 1}` : `${index + 1} "${name}"`;
  return new ImportError(`Feature ${feature}: ${cause}`, { reason, feature });
}
