import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');

export const DEV_AUTH_SECRET = 'development-only-secret-not-for-production';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/staulotse';
}

/** Keeps Expo and Next.js from contacting the internet. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NEXT_TELEMETRY_DISABLED: '1',
};
