import { expect, test } from './support/fixtures';

const EXPECTED_ENCODINGS = {
  'gzip, deflate, br': 'gzip',
  'br;q=1.0, gzip;q=0.8': 'gzip',
  'gzip;q=0': null,
  identity: null,
};

for (const [acceptEncoding, expectedEncoding] of Object.entries(EXPECTED_ENCODINGS)) {
  test(`a feed decodes with Accept-Encoding "${acceptEncoding}"`, async ({ backend }) => {
    const response = await fetch(`${backend.origin}/api/segments`, {
      headers: { 'Accept-Encoding': acceptEncoding },
    });

    expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(await response.json()).toContainEqual(expect.objectContaining({ name: 'Voestbrücke' }));
  });
}
