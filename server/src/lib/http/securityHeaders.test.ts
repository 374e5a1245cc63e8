import { expect, it } from 'vitest';
import { buildContentSecurityPolicy } from './securityHeaders';

it.each([
  [undefined, "img-src 'self' data:;"],
  ['http://tiles.example:8080/{z}/{x}/{y}.png?key=secret', 'data: http://tiles.example:8080;'],
  ['https://{s}.tiles.example/{z}/{x}/{y}.png', 'data: https://*.tiles.example;'],
  ['https://maps{s}.tiles.example/{z}/{y}/{x}', 'data: https://*.tiles.example;'],
])('allows images from the origin of the tile URL %s', (tileUrlTemplate, expectedText) => {
  const policy = buildContentSecurityPolicy({ nonce: 'abc', tileUrlTemplate, allowsEval: false });

  expect(policy).toContain(expectedText);
});
