import { isInsideBounds } from '@staulotse/core/geometry';
import { REGION_BOUNDS } from '@staulotse/core/region';
import { createTextSchema } from '@staulotse/core/schemas/common';
import * as z from 'zod';
import type { Config } from '../config';
import type { CatalogueEntry } from '../db/webcams';
import { logger } from '../logger';
import { nameSchema, optionalNameSchema, parseRows, rowListSchema } from './catalogueRows';
import type { WebcamProvider } from './provider';
import { fetchProviderJson } from './providerHttp';

/** These rows repeat the regional provider's cameras, with latitude and longitude swapped. */
const REGIONAL_ID_PREFIX = 'LOOE_';
const ZERO_PADDED_ROAD_PATTERN = /\b([AS])0+(?=[1-9])/g;

const cameraSchema = z.object({
  wcs_id: createTextSchema(150),
  wgs84_lat: z.number(),
  wgs84_lon: z.number(),
  position_txt: nameSchema,
  direction_txt: optionalNameSchema,
  url_campic: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url)),
});
type Camera = z.infer<typeof cameraSchema>;

function isMotorwayCameraInRegion({ wcs_id, wgs84_lat, wgs84_lon }: Camera): boolean {
  return (
    !wcs_id.startsWith(REGIONAL_ID_PREFIX) &&
    isInsideBounds({ lat: wgs84_lat, lng: wgs84_lon }, REGION_BOUNDS)
  );
}

function checkImageOrigin({ wcs_id, url_campic }: Camera, imageOrigin: string): boolean {
  if (url_campic.origin === imageOrigin) return true;
  logger.warn(
    { cameraId: wcs_id, origin: url_campic.origin },
    'Camera with an image outside MOTORWAY_WEBCAM_IMAGE_ORIGIN dropped',
  );
  return false;
}

function formatCameraName({ position_txt: position, direction_txt: direction }: Camera): string {
  const name = position.includes(direction) ? position : `${position}, ${direction}`;
  return name.replace(ZERO_PADDED_ROAD_PATTERN, '$1');
}

function convertToCatalogueEntry(camera: Camera): CatalogueEntry {
  return {
    id: `motorway-${camera.wcs_id.replace(/\W/g, '-')}`,
    name: formatCameraName(camera),
    lat: camera.wgs84_lat,
    lng: camera.wgs84_lon,
    upstreamPath: camera.url_campic.pathname + camera.url_campic.search,
  };
}

/** ASFINAG's webcam service. Returns null if it is not configured. */
export function createMotorwayProvider(config: Config): WebcamProvider | null {
  const { MOTORWAY_WEBCAM_LIST_URL: url, MOTORWAY_WEBCAM_IMAGE_ORIGIN: imageUrl } = config;
  if (!url || !imageUrl) return null;
  const imageOrigin = new URL(imageUrl).origin;
  const credentials = `${config.MOTORWAY_WEBCAM_USERNAME}:${config.MOTORWAY_WEBCAM_PASSWORD}`;
  const headers = { Authorization: `Basic ${Buffer.from(credentials).toString('base64')}` };
  const resourceName = 'Camera list';
  return {
    imageBaseUrl: imageOrigin,
    fetchCatalogue: async (signal) => {
      const rows = await fetchProviderJson({ resourceName, url, headers, signal }, rowListSchema);
      return parseRows(rows, cameraSchema, resourceName)
        .filter(isMotorwayCameraInRegion)
        .filter((camera) => checkImageOrigin(camera, imageOrigin))
        .map(convertToCatalogueEntry);
    },
  };
}
