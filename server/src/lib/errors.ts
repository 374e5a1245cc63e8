import { SECOND_MS } from '@staulotse/core/duration';

const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** An error whose `code`, `message` and `details` are sent to the client. */
export class ApiError extends Error {
  readonly status: number;
  readonly details?: object;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}

export class RateLimitError extends ApiError {
  constructor(message: string, retryDelayMs: number) {
    const retryAfterS = Math.max(1, Math.ceil(retryDelayMs / SECOND_MS));
    super('rate_limited', message, { 'Retry-After': String(retryAfterS) });
  }
}

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super(`Cannot use the PostgreSQL server at DATABASE_URL: ${getErrorMessage(cause)}`, { cause });
  }
}

export function getErrorMessage(error: unknown): string {
  // Node reports a failed connection to a host with several addresses without a message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}
