import { buildInstant, buildMotorwaySegments, DORNACH } from '@staulotse/dev/testing/builders';
import { beforeEach, describe, expect, it } from 'vitest';
import { upsertSegments } from '@server/lib/db/segments';
import { signInNewEditor } from '../../editorRequests';
import { requestJson } from '../../requests';

const VALIDITY = { validFrom: buildInstant(-60), validTo: buildInstant(600) };
const HAZARD = { ...DORNACH, description: 'Glatteis', radiusM: 150, bearingDeg: 90 };
const SPEED_CHECK = { ...DORNACH, roadName: 'A7 Dornach', ...VALIDITY };
const NOTICE = { headline: 'Sperre', text: 'Bis Montag.', segmentIds: ['south-1'], ...VALIDITY };
let request;

beforeEach(async () => {
  await upsertSegments(buildMotorwaySegments());
  ({ request } = await signInNewEditor());
});

describe.each([
  ['/hazards', HAZARD, 'description'],
  ['/speedchecks', SPEED_CHECK, 'roadName'],
  ['/notices', NOTICE, 'headline'],
])('/admin%s', (path, input, textField) => {
  const createRecord = async () => (await request('POST', path, input)).body;

  it('responds 201 with the new record', async () => {
    expect(await request('POST', path, input)).toMatchObject({
      status: 201,
      body: { id: expect.any(String), ...input },
    });
  });

  it('publishes a new record in the feed', async () => {
    const record = await createRecord();

    expect((await requestJson('GET', path)).body).toEqual([record]);
  });

  it('changes only the patched field', async () => {
    const record = await createRecord();
    await request('PATCH', `${path}/${record.id}`, { [textField]: "Neu'; --", id: 'other-id' });

    expect((await request('GET', path)).body).toEqual([{ ...record, [textField]: "Neu'; --" }]);
  });

  it('removes a deleted record from the feed', async () => {
    await request('DELETE', `${path}/${(await createRecord()).id}`);

    expect((await requestJson('GET', path)).body).toEqual([]);
  });

  it.each(['PATCH', 'DELETE'])('responds 404 to %s with an unknown id', async (method) => {
    expect((await request(method, `${path}/unknown`, {})).status).toBe(404);
  });

  it.each([' ', 'a\0b', null])('names the field that a patch sets to %j', async (value) => {
    const { id } = await createRecord();
    const { body } = await request('PATCH', `${path}/${id}`, { [textField]: value });

    expect(body.error.message).toMatch(`${textField} must`);
  });
});

describe.each([
  ['/speedchecks', SPEED_CHECK],
  ['/notices', NOTICE],
])('the validity in /admin%s', (path, input) => {
  it('must end after it begins, also after a patch', async () => {
    const { id } = (await request('POST', path, input)).body;
    const { body } = await request('PATCH', `${path}/${id}`, { validTo: input.validFrom });

    expect(body.error.message).toMatch('validTo must be after validFrom');
  });

  it.each([
    [2, 1],
    [-6, 1],
    [-8, 0],
  ])('that ends in %i days gives a list of %i', async (dayCount, expectedCount) => {
    const endMinutes = dayCount * 24 * 60;
    const period = { validFrom: buildInstant(endMinutes - 60), validTo: buildInstant(endMinutes) };
    await request('POST', path, { ...input, ...period });

    expect((await request('GET', path)).body).toHaveLength(expectedCount);
  });
});

it('refuses a notice that names an unknown segment', async () => {
  const { body } = await request('POST', '/notices', { ...NOTICE, segmentIds: ['unknown'] });

  expect(body.error.message).toBe('segmentIds must name existing segments, got "unknown"');
});
