import {
  buildHazardSpot,
  buildMotorwaySegments,
  buildSpeedCheck,
} from '@staulotse/dev/testing/builders';
import { buildNotice } from '@staulotse/dev/testing/weekBuilders';
import { addDays } from 'date-fns/addDays';
import sql from 'sql-template-tag';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { runQuery } from '@server/lib/db/client';
import { upsertSegments } from '@server/lib/db/segments';
import pruneEditorData from '@server/worker/tasks/pruneEditorData';
import { countRows } from '../../database';
import { ANNA, signInNewEditor } from '../../editorRequests';

const DELAY = { delayMin: 12, delayType: 'accident' };
const SEGMENT_TITLE = 'A7 Treffling – Dornach → Knoten Linz';
const TARGETS = ['south-1', 'south-2'].map((segmentId) => ({ segmentId, expectedUpdatedAt: null }));
let request;

beforeEach(async () => {
  await upsertSegments(buildMotorwaySegments());
  ({ request } = await signInNewEditor());
});

it.each([
  ['status.set', 'PUT', '/statuses/south-1', DELAY, { subject: SEGMENT_TITLE, delay: DELAY }],
  ['status.clear', 'PATCH', '/statuses', { action: 'clear', targets: TARGETS }, { count: 2 }],
  [
    'segment.deactivate',
    'PATCH',
    '/segments/south-1',
    { active: false },
    { subject: SEGMENT_TITLE },
  ],
  ['hazard.create', 'POST', '/hazards', buildHazardSpot(), { subject: 'Tunnel Niedernhart' }],
])('records %s with the editor', async (action, method, path, body, details) => {
  await request(method, path, body);

  expect((await request('GET', '/audit')).body).toMatchObject([
    { editorName: ANNA.name, action, details },
  ]);
});

it('records nothing for a refused change', async () => {
  await request('PUT', '/statuses/unknown', DELAY);

  expect(await countRows('audit_entries')).toBe(0);
});

it('rolls a change back if its entry cannot be written', async () => {
  await runQuery(sql`ALTER TABLE audit_entries ADD CONSTRAINT refuse_entries CHECK (false)`);
  onTestFinished(() => runQuery(sql`ALTER TABLE audit_entries DROP CONSTRAINT refuse_entries`));

  await request('PUT', '/statuses/south-1', DELAY);

  expect(await countRows('segment_statuses')).toBe(0);
});

it('continues after the first 50 entries with beforeId', async () => {
  for (let delayMin = 0; delayMin <= 50; delayMin++) {
    await request('PUT', '/statuses/south-1', { delayMin });
  }
  const { body: firstPage } = await request('GET', '/audit');

  const { body: secondPage } = await request('GET', `/audit?beforeId=${firstPage.at(-1).id}`);

  expect(secondPage).toMatchObject([{ details: { delay: { delayMin: 0 } } }]);
});

it.each(['abc', '-1', '1e30'])('responds 400 to the beforeId %s', async (beforeId) => {
  expect((await request('GET', `/audit?beforeId=${beforeId}`)).status).toBe(400);
});

it.each([
  [364, 1],
  [366, 0],
])('after %i days keeps %i of 1 entry', async (dayCount, expectedCount) => {
  await request('PUT', '/statuses/south-1', DELAY);

  await pruneEditorData.runTask(addDays(new Date(), dayCount));

  expect(await countRows('audit_entries')).toBe(expectedCount);
});

it.each([
  ['speed_checks', '/speedchecks', buildSpeedCheck()],
  ['traffic_notices', '/notices', buildNotice()],
])('deletes a row of %s 365 days after its validity', async (tableName, path, record) => {
  await request('POST', path, record);

  await pruneEditorData.runTask(addDays(record.validTo, 364));
  expect(await countRows(tableName)).toBe(1);

  await pruneEditorData.runTask(addDays(record.validTo, 366));
  expect(await countRows(tableName)).toBe(0);
});
