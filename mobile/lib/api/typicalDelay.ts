import { findNearestStep } from '@staulotse/core/delaySteps';
import {
  typicalDelaySchema,
  type TypicalDelay,
  type TypicalDelayInput,
} from '@staulotse/core/schemas/typicalDelay';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { POLLING_INTERVALS_MS } from '@/constants/polling';

export const TYPICAL_DELAY_QUERY_NAME = 'typical-delay';

export function createTypicalDelayQuery(
  httpClient: AxiosInstance,
  input: TypicalDelayInput,
): UseQueryOptions<TypicalDelay> {
  const { weekday, time } = findNearestStep(new Date(input.departsAt));
  return {
    // The key has no date, so last week's response serves the same departure while offline.
    queryKey: [TYPICAL_DELAY_QUERY_NAME, input.segmentIds, weekday, time],
    queryFn: async () =>
      typicalDelaySchema.parse((await httpClient.post('/typical-delay', input)).data),
    staleTime: POLLING_INTERVALS_MS.typicalDelay,
    // A failed request is repeated at the interval of the statuses instead of an hour later.
    refetchInterval: ({ state }) => POLLING_INTERVALS_MS[state.error ? 'statuses' : 'typicalDelay'],
  };
}
