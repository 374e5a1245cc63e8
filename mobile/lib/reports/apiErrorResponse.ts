import { errorResponseSchema } from '@staulotse/core/schemas/common';
import { isAxiosError, type AxiosResponse } from 'axios';

/**
 * Returns the API's own error response to a request for `url`. A page from a captive portal or a
 * proxy, or the failure of the preceding sign-in, says nothing about a report and gives undefined.
 */
export function getApiErrorResponse(error: unknown, url: string): AxiosResponse | undefined {
  if (!isAxiosError(error) || error.config?.url !== url) return undefined;
  return errorResponseSchema.safeParse(error.response?.data).success ? error.response : undefined;
}
