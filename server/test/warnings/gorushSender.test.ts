import { startLoopbackServer } from '@staulotse/dev/stack/loopbackServer';
import getPort from 'get-port';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createSender, getMondayInstant, relay, startScenario } from './scenario';

const NOW = getMondayInstant('06:45');
const DEPARTURE = getMondayInstant('07:15');
const MESSAGE = {
  id: 7,
  pushEndpoint: 'ios:phone',
  kind: 'speedcheck',
  title: 'Title',
  body: 'Body',
  expiresAt: DEPARTURE.toISOString(),
};
const COMMON_FIELDS = {
  notif_id: '7',
  title: 'Title',
  message: 'Body',
  priority: 'high',
  data: { body: { kind: 'speedcheck' } },
};

beforeEach(startScenario);

async function sendToServer(handleRequest, options) {
  const server = await startLoopbackServer(handleRequest);
  onTestFinished(server.stop);
  return createSender({ relayUrl: server.origin, ...options }).sendPushes([MESSAGE], NOW);
}

it('sends an iOS push with the topic, expiring at departure', async () => {
  await createSender().sendPushes([MESSAGE], NOW);

  expect(relay.notifications).toEqual([
    {
      ...COMMON_FIELDS,
      platform: 1,
      tokens: ['phone'],
      topic: 'at.staulotse.app',
      push_type: 'alert',
      sound: 'default',
      collapse_id: 'warning-7',
      expiration: DEPARTURE.getTime() / 1000,
    },
  ]);
});

it('sends an Android push with its channel and no topic, expiring at departure', async () => {
  await createSender().sendPushes([{ ...MESSAGE, pushEndpoint: 'android:instance:APA91b' }], NOW);

  expect(relay.notifications).toEqual([
    {
      ...COMMON_FIELDS,
      platform: 2,
      tokens: ['instance:APA91b'],
      android: {
        ttl: '1800s',
        notification: { channel_id: 'speedcheck', tag: 'warning-7', sound: 'default' },
      },
    },
  ]);
});

it.each([
  ['Unregistered', 'failed', 'endpoint_unregistered'],
  ['NotRegistered', 'failed', 'endpoint_unregistered'],
  ['Requested entity was not found.', 'failed', 'endpoint_unregistered'],
  ['BadDeviceToken', 'failed', 'endpoint_mismatch'],
  ['SenderId mismatch', 'failed', 'endpoint_mismatch'],
  ['ExpiredProviderToken', 'failed', 'provider_error'],
  ['Post "/3/device/phone": unexpected EOF', 'failed', 'provider_error'],
  ['golang-queue: maximum size limit reached', 'pending', 'relay_refused'],
])('reports the error %j of one push as %s with %s', async (errorText, state, failureReason) => {
  relay.faults.errorsByToken.set('phone', errorText);
  const otherMessage = { ...MESSAGE, id: 8, pushEndpoint: 'ios:other' };

  expect(await createSender().sendPushes([MESSAGE, otherMessage], NOW)).toEqual([
    { id: 7, state, failureReason },
    { id: 8, state: 'sent', failureReason: null },
  ]);
});

it.each([
  [400, '{"code":400,"message":"Missing notifications field."}', 'pending', 'relay_refused'],
  [503, 'Service Unavailable', 'pending', 'relay_refused'],
  [500, '', 'failed', 'relay_invalid_response'],
  [200, '<html></html>', 'failed', 'relay_invalid_response'],
  [200, '{"success":"ok"}', 'failed', 'relay_invalid_response'],
  [200, '{"success":"ok","counts":0,"logs":[]}', 'pending', 'platform_disabled'],
])('reports the response %i %s as %s with %s', async (status, body, state, failureReason) => {
  const results = await sendToServer((_request, response) => response.writeHead(status).end(body));

  expect(results).toEqual([{ id: 7, state, failureReason }]);
});

it('treats a response above 1 MiB as invalid', async () => {
  const body = JSON.stringify({ success: 'ok', counts: 2, logs: [] }).padEnd(1024 * 1024 + 1);

  const results = await sendToServer((_request, response) => response.end(body));

  expect(results).toEqual([{ id: 7, state: 'failed', failureReason: 'relay_invalid_response' }]);
});

it('permits no retry after a timeout', async () => {
  const results = await sendToServer(() => {}, { timeoutMs: 50 });

  expect(results).toEqual([{ id: 7, state: 'failed', failureReason: 'relay_no_response' }]);
});

it('permits no retry after the relay closes the connection', async () => {
  const results = await sendToServer((_request, response) => response.destroy());

  expect(results).toEqual([{ id: 7, state: 'failed', failureReason: 'relay_no_response' }]);
});

it('permits a retry after a refused connection', async () => {
  const sender = createSender({ relayUrl: `http://localhost:${await getPort()}` });

  expect(await sender.sendPushes([MESSAGE], NOW)).toEqual([
    { id: 7, state: 'pending', failureReason: 'relay_unreachable' },
  ]);
});

it('is refused by the fake relay above 100 notifications', async () => {
  const [result] = await createSender().sendPushes(Array(101).fill(MESSAGE), NOW);

  expect(result.failureReason).toBe('relay_refused');
});

it('reaches the preview once through the fake relay', async () => {
  const fetchPushes = async () => (await fetch(`${relay.origin}/relay/pushes?token=phone`)).json();
  await createSender().sendPushes([MESSAGE], NOW);

  expect(await fetchPushes()).toEqual([{ title: 'Title', body: 'Body', kind: 'speedcheck' }]);
  expect(await fetchPushes()).toEqual([]);
});
