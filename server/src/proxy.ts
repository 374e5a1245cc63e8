import type { ErrorResponse } from '@staulotse/core/schemas/common';
import { NextResponse, type NextRequest } from 'next/server';
import { PAGE_PATH_HEADER } from './lib/admin/pagePaths';
import { getConfig } from './lib/config';
import { buildContentSecurityPolicy, STATIC_SECURITY_HEADERS } from './lib/http/securityHeaders';

// Next.js buffers the body of every request that matches, so an API path matches only with a "%".
export const config = { matcher: ['/admin/:path*', '/api/(.*%.*)'] };

function isDecodable(path: string): boolean {
  try {
    decodeURIComponent(path);
    return true;
  } catch {
    return false;
  }
}

/** Next.js responds 500 to a path parameter with a malformed percent-escape. */
function rejectMalformedPath(path: string): NextResponse {
  if (isDecodable(path)) return NextResponse.next();
  const error = { code: 'not_found', message: `path has a malformed percent-escape, got ${path}` };
  return NextResponse.json({ error } satisfies ErrorResponse, {
    status: 404,
    headers: { 'Cache-Control': 'private, no-store' },
  });
}

/** next.config.ts cannot set these headers, because they depend on run-time values. */
function addSecurityHeaders(request: NextRequest): NextResponse {
  const policy = buildContentSecurityPolicy({
    nonce: btoa(crypto.randomUUID()),
    tileUrlTemplate: getConfig().MAP_TILE_URL,
    allowsEval: process.env.NODE_ENV === 'development',
  });
  const requestHeaders = new Headers(request.headers);
  // Next.js reads the nonce for its script elements from this request header.
  requestHeaders.set('Content-Security-Policy', policy);
  requestHeaders.set(PAGE_PATH_HEADER, request.nextUrl.pathname);
  return NextResponse.next({
    request: { headers: requestHeaders },
    headers: { ...STATIC_SECURITY_HEADERS, 'Content-Security-Policy': policy },
  });
}

export function proxy(request: NextRequest): NextResponse {
  const { pathname } = request.nextUrl;
  return pathname.startsWith('/api/') ? rejectMalformedPath(pathname) : addSecurityHeaders(request);
}
