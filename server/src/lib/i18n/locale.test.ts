import { expect, it } from 'vitest';
import { negotiateLocale } from './locale';

it.each([
  [undefined, 'de-AT,de;q=0.9,en;q=0.8', 'de'],
  [undefined, 'cs-CZ, DE;q=0.7', 'de'],
  [undefined, 'fr', 'en'],
  [undefined, null, 'en'],
  ['en', 'de-AT', 'en'],
  ['invalid', 'de-AT', 'de'],
])('maps the cookie %s and Accept-Language %s to %s', (cookieValue, acceptLanguage, expected) => {
  expect(negotiateLocale(cookieValue, acceptLanguage)).toBe(expected);
});
