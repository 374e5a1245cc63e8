import { expect, it } from 'vitest';
import { listUnconfiguredUpstreams, parseConfig } from './config';

const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/staulotse',
  AUTH_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://staulotse.example',
};

it.each([
  ['DATABASE_URL', { DATABASE_URL: undefined }],
  ['AUTH_SECRET', { AUTH_SECRET: 'short' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'staulotse.example' }],
  ['LOG_LEVEL', { LOG_LEVEL: 'verbose' }],
  ['PORT', { PORT: 'http' }],
  ['REGIONAL_WEBCAM_LAYER_URL', { REGIONAL_WEBCAM_BASE_URL: 'https://portal.example' }],
])('names the invalid variable %s', (expectedVariable, overrides) => {
  expect(() => parseConfig({ ...REQUIRED_ENVIRONMENT, ...overrides })).toThrow(
    `${expectedVariable} must`,
  );
});

it('treats an empty variable as unset', () => {
  expect(
    parseConfig({ ...REQUIRED_ENVIRONMENT, PUSH_RELAY_URL: '' }).PUSH_RELAY_URL,
  ).toBeUndefined();
});

it('has no default upstream', () => {
  expect(listUnconfiguredUpstreams(parseConfig(REQUIRED_ENVIRONMENT))).toEqual([
    'pushRelay',
    'regionalWebcams',
    'motorwayWebcams',
  ]);
});
