import { buildMotorwaySegments } from '@staulotse/dev/testing/builders';
import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';
import { FEED_NAMES } from '@/lib/api/feeds';

/**
 * Mocks the HTTP API for the axios instances that are created afterwards. Assign to `feeds` to
 * change a feed; register a handler on `mock` to replace the default one of that method and path.
 */
export function createMockApi(feedOverrides = {}) {
  const mock = new AxiosMockAdapter(axios);
  const feeds = { segments: buildMotorwaySegments(), ...feedOverrides };
  const feedStatusCodes = Object.fromEntries(FEED_NAMES.map((name) => [name, []]));
  let userCount = 0;

  for (const name of FEED_NAMES) {
    mock.onGet(`/${name}`).reply(({ headers }) => {
      const rows = feeds[name] ?? [];
      const etag = `"${Buffer.from(JSON.stringify(rows)).toString('base64')}"`;
      const response = headers['If-None-Match'] === etag ? [304] : [200, rows, { etag }];
      feedStatusCodes[name].push(response[0]);
      return response;
    });
  }
  mock.onPost('/auth/anonymous').reply(() => {
    userCount += 1;
    return [201, { userId: `user-${userCount}`, token: `token-${userCount}` }];
  });
  mock.onPatch('/me').reply(200, { id: 'user' });
  mock.onDelete('/me').reply(204);
  mock.onPut('/route').reply(200, { id: 'route' });
  mock.onDelete('/route').reply(204);
  mock.onPut('/favourites').reply(200, []);
  mock.onPost('/typical-delay').reply(200, { steps: [], missingSegmentCount: 0 });
  mock.onGet('/reports').reply(200, []);

  /** Lists the headers and the parsed body of each request so far, oldest first. */
  function listRequests(method, path) {
    return mock.history[method.toLowerCase()]
      .filter(({ url }) => url === path)
      .map(({ headers, data }) => ({
        headers,
        body: typeof data === 'string' ? JSON.parse(data) : data,
      }));
  }

  return { mock, feeds, feedStatusCodes, listRequests };
}
