import type { IncomingMessage, ServerResponse } from 'node:http';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';
import { startLoopbackServer, type LoopbackServer } from '../stack/loopbackServer';
import { BROKEN_WEBCAM_NAME, FROZEN_WEBCAM_NAME } from './webcams/cameras';
import { renderPicture } from './webcams/picture';
import {
  DEMO_CAMERAS,
  buildLayerPage,
  buildMotorwayList,
  buildStationList,
  type DemoCamera,
} from './webcams/portalDocuments';
import { createScene } from './webcams/scene';

export { BROKEN_WEBCAM_NAME, FROZEN_WEBCAM_NAME };

const MOTORWAY_USERNAME = 'demo';
const MOTORWAY_PASSWORD = 'development-only';
const MOTORWAY_AUTHORIZATION = `Basic ${btoa(`${MOTORWAY_USERNAME}:${MOTORWAY_PASSWORD}`)}`;

/** `hang` never responds, `fail` responds 500, and `garbage` responds 200 with an HTML page. */
export type PortalFault = 'hang' | 'fail' | 'garbage';

export type PictureRenderer = typeof renderPicture;

export interface FakeWebcamPortals extends LoopbackServer {
  /** The server configuration that selects these portals. */
  environment: Record<string, string>;
  /** Applies `fault` to every request to both portals. Null restores normal operation. */
  setFault: (fault: PortalFault | null) => void;
  setPictureRenderer: (renderer: PictureRenderer) => void;
}

function truncateTime(timeMs: number, unitMs: number): Date {
  return new Date(timeMs - (timeMs % unitMs));
}

// A whole hour, so that the frozen picture usually survives a restart unchanged.
const FROZEN_AT = truncateTime(Date.now() - 15 * MINUTE_MS, HOUR_MS);

async function sendPicture(
  response: ServerResponse,
  camera: DemoCamera,
  pictureRenderer: PictureRenderer,
): Promise<ServerResponse> {
  const { site, destination } = camera;
  const name = `${site.road} ${site.name}`;
  if (name === BROKEN_WEBCAM_NAME) return response.writeHead(503).end();
  const takenAt = name === FROZEN_WEBCAM_NAME ? FROZEN_AT : truncateTime(Date.now(), SECOND_MS);
  const picture = await pictureRenderer(createScene(site, destination), takenAt);
  return response
    .writeHead(200, { 'Content-Type': 'image/jpeg', 'Last-Modified': takenAt.toUTCString() })
    .end(picture);
}

function sendJson(response: ServerResponse, body: object): ServerResponse {
  return response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

async function routeRequest(
  request: IncomingMessage,
  response: ServerResponse,
  origin: string,
  pictureRenderer: PictureRenderer,
): Promise<ServerResponse> {
  const camera = DEMO_CAMERAS.find(({ imagePath }) => imagePath === request.url);
  if (camera) return sendPicture(response, camera, pictureRenderer);
  const { pathname, searchParams } = new URL(request.url ?? '/', origin);
  switch (pathname) {
    case '/regional/json':
      return sendJson(response, buildStationList());
    case '/layer/query':
      return sendJson(response, buildLayerPage(Number(searchParams.get('resultOffset'))));
    case '/motorway/webcams':
      return request.headers.authorization === MOTORWAY_AUTHORIZATION
        ? sendJson(response, buildMotorwayList(origin))
        : response.writeHead(401).end();
    default:
      return response.writeHead(404).end();
  }
}

/** Serves both providers' formats from one loopback origin. */
export async function startFakeWebcamPortals(): Promise<FakeWebcamPortals> {
  let pictureRenderer = renderPicture;
  let currentFault: PortalFault | null = null;
  const server: LoopbackServer = await startLoopbackServer((request, response) => {
    if (currentFault === null) void routeRequest(request, response, server.origin, pictureRenderer);
    if (currentFault === 'fail') response.writeHead(500).end();
    if (currentFault === 'garbage') response.end('<html><h1>Wartungsarbeiten</h1></html>');
  });
  return {
    ...server,
    environment: {
      REGIONAL_WEBCAM_BASE_URL: `${server.origin}/regional`,
      REGIONAL_WEBCAM_LAYER_URL: `${server.origin}/layer`,
      MOTORWAY_WEBCAM_LIST_URL: `${server.origin}/motorway/webcams`,
      MOTORWAY_WEBCAM_IMAGE_ORIGIN: server.origin,
      MOTORWAY_WEBCAM_USERNAME: MOTORWAY_USERNAME,
      MOTORWAY_WEBCAM_PASSWORD: MOTORWAY_PASSWORD,
    },
    setPictureRenderer: (renderer) => {
      pictureRenderer = renderer;
    },
    setFault: (fault) => {
      currentFault = fault;
    },
  };
}
