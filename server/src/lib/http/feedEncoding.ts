// Next.js removes Content-Encoding from a route handler's response, so next.config.ts sets that
// header with `FEED_ENCODING_HEADER_RULE`, and the feed handler applies the same condition.
const FEED_PATH_PATTERN = '/api/(segments|statuses|hazards|speedchecks|webcams|notices|holidays)';
const ACCEPT_GZIP_PATTERN = String.raw`.*\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$)).*`;

export const FEED_ENCODING_HEADER_RULE = {
  source: FEED_PATH_PATTERN,
  has: [{ type: 'header' as const, key: 'accept-encoding', value: ACCEPT_GZIP_PATTERN }],
  headers: [{ key: 'Content-Encoding', value: 'gzip' }],
};

const FEED_PATH_REGEXP = new RegExp(`^${FEED_PATH_PATTERN}$`);
const ACCEPT_GZIP_REGEXP = new RegExp(`^${ACCEPT_GZIP_PATTERN}$`);

export function requiresGzipBody({ url, headers }: Request): boolean {
  return (
    FEED_PATH_REGEXP.test(new URL(url).pathname) &&
    ACCEPT_GZIP_REGEXP.test(headers.get('Accept-Encoding') ?? '')
  );
}
