import { beforeEach, expect, it } from 'vitest';
import { replaceCatalogue, setWebcamHidden } from '@server/lib/db/webcams';
import { countRows } from '../database';
import { requestJson, signInCommuter } from '../requests';

const WEBCAM_IDS = [...'abcdefghijklm'];

let commuter;

beforeEach(async () => {
  const entries = WEBCAM_IDS.map((id) => ({ id, name: id, lat: 48, lng: 14, upstreamPath: '/' }));
  await replaceCatalogue('regional', entries);
  commuter = await signInCommuter();
});

function putFavourites(webcamIds) {
  return requestJson('PUT', '/favourites', { token: commuter.token, json: { webcamIds } });
}

async function getFavouriteIds({ token } = commuter) {
  const { body } = await requestJson('GET', '/favourites', { token });
  return body.map((favourite) => favourite.webcamId);
}

it('responds with the stored favourites', async () => {
  expect((await putFavourites(['c', 'a'])).body).toEqual([
    { userId: commuter.userId, webcamId: 'c', addedAt: expect.any(String), order: 0 },
    { userId: commuter.userId, webcamId: 'a', addedAt: expect.any(String), order: 1 },
  ]);
});

it.each([[['c', 'b']], [[]]])('replaces the previous list with %j', async (webcamIds) => {
  await putFavourites(['a', 'b', 'c']);
  await putFavourites(webcamIds);

  expect(await getFavouriteIds()).toEqual(webcamIds);
});

it('keeps addedAt of a favourite that remains', async () => {
  const [{ addedAt }] = (await putFavourites(['a'])).body;

  expect((await putFavourites(['b', 'a'])).body[1]).toMatchObject({ webcamId: 'a', addedAt });
});

it('acceptance check 5: a 13th favourite is rejected and the count stays at 12', async () => {
  await putFavourites(WEBCAM_IDS.slice(0, 12));

  expect((await putFavourites(WEBCAM_IDS)).status).toBe(400);
  expect(await getFavouriteIds()).toHaveLength(12);
});

it('accepts a hidden webcam', async () => {
  await setWebcamHidden('a', true);
  await putFavourites(['a']);

  expect(await getFavouriteIds()).toEqual(['a']);
});

it('accepts a webcam that has left its catalogue', async () => {
  await replaceCatalogue('regional', []);
  await putFavourites(['a']);

  expect(await getFavouriteIds()).toEqual(['a']);
});

it('skips an unknown id and stores the others', async () => {
  expect((await putFavourites(['b', 'unknown', 'a'])).body).toMatchObject([
    { webcamId: 'b', order: 0 },
    { webcamId: 'a', order: 1 },
  ]);
});

it.each([[['a', 'a']], [['a\0']], [[7]], ['a'], [null]])(
  'rejects webcamIds %j',
  async (webcamIds) => {
    expect((await putFavourites(webcamIds)).status).toBe(400);
  },
);

it('stores one whole list when two requests are concurrent', async () => {
  const lists = [WEBCAM_IDS.slice(0, 12), WEBCAM_IDS.slice(1)];
  await Promise.all(lists.map(putFavourites));

  expect(lists).toContainEqual(await getFavouriteIds());
});

it("does not list another user's favourites", async () => {
  await putFavourites(['a']);

  expect(await getFavouriteIds(await signInCommuter())).toEqual([]);
});

it('deletes the favourites with their user', async () => {
  await putFavourites(['a']);
  await requestJson('DELETE', '/me', { token: commuter.token });

  expect(await countRows('favourites')).toBe(0);
});

it.each(['GET', 'PUT'])('responds 401 to %s without a token', async (method) => {
  expect((await requestJson(method, '/favourites')).status).toBe(401);
});
