import {
  calculateReportRetryDelayMs,
  convertCreatedAt,
  isDetailsWindowOpen,
} from '@staulotse/core/reportLimits';
import { reportInputSchema } from '@staulotse/core/schemas/report';
import { createMockApi } from './mockApi';

export function buildErrorResponse(status, headers = {}) {
  return [status, { error: { code: 'code', message: 'message' } }, headers];
}

export function dropRequest() {
  throw new Error('Network Error');
}

export function dropResponse(handleRequest) {
  handleRequest();
  return dropRequest();
}

/**
 * Adds the report endpoints to `createMockApi`, with the server's rules from core. A function in
 * `server.interceptors` stands between the phone and that endpoint, and receives its handler.
 * `server.clockOffsetMs` is how far the server's clock is ahead of the phone's.
 */
export function createMockReportApi() {
  const api = createMockApi();
  const server = { reports: [], interceptors: {}, requestLog: [], clockOffsetMs: 0 };
  const getServerTime = () => new Date(Date.now() + server.clockOffsetMs);

  function receiveReport(body) {
    const input = reportInputSchema.parse(body);
    const storedReport = server.reports.find(({ id }) => id === input.id);
    if (storedReport) return [200, storedReport];
    const now = getServerTime();
    const createdAt = convertCreatedAt(input, now);
    const retryDelayMs = calculateReportRetryDelayMs(createdAt, server.reports, now);
    if (retryDelayMs !== null) {
      return buildErrorResponse(429, {
        'retry-after': Math.max(1, Math.ceil(retryDelayMs / 1000)),
      });
    }
    server.reports.push({
      ...input,
      userId: 'user-1',
      createdAt: createdAt.toISOString(),
      receivedAt: now.toISOString(),
      state: 'received',
      category: null,
      voiceKey: null,
      voiceDurationS: null,
    });
    return [201, server.reports.at(-1)];
  }

  function patchReport({ url, data }) {
    const report = server.reports.find(({ id }) => url.endsWith(id));
    if (!isDetailsWindowOpen(report, getServerTime())) return buildErrorResponse(409);
    const patch = JSON.parse(data);
    return [200, Object.assign(report, patch, patch.voiceKey && { voiceDurationS: 10 })];
  }

  function createEndpoint(name, handleRequest) {
    return async (config) => {
      server.requestLog.push(name);
      const intercept = server.interceptors[name];
      return intercept ? intercept(() => handleRequest(config), config) : handleRequest(config);
    };
  }

  const upload = { voiceKey: 'voice-key', voiceDurationS: 10 };
  api.mock.onGet('/reports').reply(() => [200, server.reports]);
  api.mock
    .onPost('/reports')
    .reply(createEndpoint('post', ({ data }) => receiveReport(JSON.parse(data))));
  api.mock.onPost(/\/voice$/).reply(createEndpoint('upload', () => [201, upload]));
  api.mock.onPatch(/^\/reports\//).reply(createEndpoint('patch', patchReport));
  return { ...api, server, receiveReport };
}
