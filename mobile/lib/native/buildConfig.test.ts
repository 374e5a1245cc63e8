import { getServerUrl } from './buildConfig';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.test:8081' } }));

it.each([
  ['', 'http://laptop.test:3000'],
  ['https://staulotse.test/', 'https://staulotse.test'],
  ['https://staulotse.test/api', 'https://staulotse.test'],
])('resolves EXPO_PUBLIC_API_URL "%s" to %s', (apiUrl, expectedUrl) => {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: apiUrl });

  expect(getServerUrl()).toBe(expectedUrl);
});
