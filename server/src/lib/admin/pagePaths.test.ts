import { expect, it } from 'vitest';
import { parseReturnPath } from './pagePaths';

it('returns to an admin page after the login', () => {
  expect(parseReturnPath('/admin/speed-checks')).toBe('/admin/speed-checks');
});

it.each(['https://other.example', '//other.example', '/admin/../api', '/admin/login', undefined])(
  'returns to the inbox instead of %s',
  (value) => {
    expect(parseReturnPath(value)).toBe('/admin');
  },
);
