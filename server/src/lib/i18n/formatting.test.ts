import { expect, it } from 'vitest';
import { RequestError } from '../browser/requestApi';
import { createI18n } from './createI18n';
import { formatRequestError } from './formatting';

function formatInGerman(details) {
  return formatRequestError(new RequestError(400, 'English message', details), createI18n('de').t);
}

it('translates a refused import and names its feature', () => {
  expect(formatInGerman({ reason: 'invalid_road', feature: '2 "Voestbrücke"' })).toBe(
    'Objekt 2 "Voestbrücke": Das Attribut „road“ ist zu lang oder kein Text.',
  );
});

it('translates a refused line of the segment form', () => {
  expect(formatInGerman({ reason: 'outside_austria' })).toBe(
    'Die Koordinaten liegen außerhalb Österreichs.',
  );
});
