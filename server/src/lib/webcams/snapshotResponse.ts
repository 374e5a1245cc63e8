import { matchesEtag } from '../http/feed';
import type { WebcamSnapshot } from './viewerCache';

export function createSnapshotResponse(
  request: Request,
  { etag, mediaType, content, imageTakenAt }: WebcamSnapshot,
  cacheControl: string,
): Response {
  const headers = new Headers({ ETag: etag, 'Cache-Control': cacheControl });
  // A request for one version can be answered with a later frame.
  if (imageTakenAt) headers.set('X-Image-Taken-At', imageTakenAt);
  if (matchesEtag(request, etag)) return new Response(null, { status: 304, headers });

  headers.set('Content-Type', mediaType);
  headers.set('X-Content-Type-Options', 'nosniff');
  return new Response(content, { headers });
}
