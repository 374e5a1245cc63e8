export const INBOX_PATH = '/admin';
export const LOGIN_PATH = '/admin/login';

/** The proxy passes the page's path in this request header, because a layout receives none. */
export const PAGE_PATH_HEADER = 'X-Page-Path';

export function buildLoginUrl(returnPath: string): string {
  return returnPath === INBOX_PATH
    ? LOGIN_PATH
    : `${LOGIN_PATH}?${new URLSearchParams({ next: returnPath })}`;
}

/** Accepts only an admin page, so that the login cannot redirect to another site. */
export function parseReturnPath(value: unknown): string {
  const isAdminPage = typeof value === 'string' && /^\/admin\/[a-z-]+$/.test(value);
  return isAdminPage && value !== LOGIN_PATH ? value : INBOX_PATH;
}
