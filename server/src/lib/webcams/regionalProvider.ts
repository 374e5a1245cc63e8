import { isInsideBounds } from '@staulotse/core/geometry';
import { REGION_BOUNDS } from '@staulotse/core/region';
import type { Coordinate } from '@staulotse/core/schemas/common';
import * as z from 'zod';
import type { Config } from '../config';
import type { CatalogueEntry } from '../db/webcams';
import { logger } from '../logger';
import { nameSchema, optionalNameSchema, parseRows, rowListSchema } from './catalogueRows';
import { ProviderError, type WebcamProvider } from './provider';
import { fetchProviderJson } from './providerHttp';

const CAMERA_NUMBERS = [1, 2, 3, 4] as const;
const LAYER_QUERY = 'where=1%3D1&outFields=STATIONSADRESSE&returnGeometry=true&outSR=4326&f=json';
const MAX_LAYER_PAGE_COUNT = 50;

const publicationFlagSchema = z.number().nullish();

const stationSchema = z.object({
  STATIONSADRESSE: z.int().nonnegative(),
  STATIONSNAME: nameSchema,
  STRASSE: optionalNameSchema,
  KAM1_Freigabe: publicationFlagSchema,
  KAM2_Freigabe: publicationFlagSchema,
  KAM3_Freigabe: publicationFlagSchema,
  KAM4_Freigabe: publicationFlagSchema,
});
type Station = z.infer<typeof stationSchema>;

// ArcGIS reports a failure with status 200 and an `error` object, which lacks `features`.
const layerPageSchema = z.object({
  features: rowListSchema,
  exceededTransferLimit: z.boolean().optional(),
});

const featureSchema = z.object({
  attributes: stationSchema.pick({ STATIONSADRESSE: true }),
  geometry: z.object({ x: z.number(), y: z.number() }),
});
type Feature = z.infer<typeof featureSchema>;

async function fetchStations(baseUrl: string, signal: AbortSignal): Promise<Station[]> {
  const request = { resourceName: 'Station list', url: `${baseUrl}/json`, signal };
  const rows = await fetchProviderJson(request, rowListSchema);
  return parseRows(rows, stationSchema, request.resourceName);
}

async function fetchLayerFeatures(layerUrl: string, signal: AbortSignal): Promise<Feature[]> {
  const resourceName = 'Station layer';
  let rows: unknown[] = [];
  for (let pageIndex = 0; pageIndex < MAX_LAYER_PAGE_COUNT; pageIndex++) {
    // A layer without pagination support rejects `resultOffset`, so the first request omits it.
    const offsetParameter = pageIndex > 0 ? `&resultOffset=${rows.length}` : '';
    const url = `${layerUrl}/query?${LAYER_QUERY}${offsetParameter}`;
    const page = await fetchProviderJson({ resourceName, url, signal }, layerPageSchema);
    rows = rows.concat(page.features);
    if (!page.exceededTransferLimit) return parseRows(rows, featureSchema, resourceName);
  }
  throw new ProviderError(`${resourceName} has more than ${MAX_LAYER_PAGE_COUNT} pages`);
}

function listPublishedCameras(station: Station, coordinate: Coordinate): CatalogueEntry[] {
  const stationName = `${station.STRASSE} ${station.STATIONSNAME}`.trim();
  const cameraNumbers = CAMERA_NUMBERS.filter((number) => station[`KAM${number}_Freigabe`] === 1);
  return cameraNumbers.map((cameraNumber) => ({
    id: `regional-${station.STATIONSADRESSE}-${cameraNumber}`,
    name: cameraNumbers.length > 1 ? `${stationName} (${cameraNumber})` : stationName,
    ...coordinate,
    upstreamPath: `/${station.STATIONSADRESSE}/KAM${cameraNumber}`,
  }));
}

function joinStationsWithFeatures(stations: Station[], features: Feature[]): CatalogueEntry[] {
  const coordinatesByStationId = new Map(
    features.map(({ attributes, geometry }) => [
      attributes.STATIONSADRESSE,
      { lat: geometry.y, lng: geometry.x },
    ]),
  );
  return stations.flatMap((station) => {
    const coordinate = coordinatesByStationId.get(station.STATIONSADRESSE);
    if (!coordinate) {
      logger.warn({ stationId: station.STATIONSADRESSE }, 'Station without a coordinate dropped');
      return [];
    }
    return isInsideBounds(coordinate, REGION_BOUNDS)
      ? listPublishedCameras(station, coordinate)
      : [];
  });
}

/** The webcam portal of Land Oberösterreich. Returns null if it is not configured. */
export function createRegionalProvider(config: Config): WebcamProvider | null {
  const { REGIONAL_WEBCAM_BASE_URL: baseUrl, REGIONAL_WEBCAM_LAYER_URL: layerUrl } = config;
  if (!baseUrl || !layerUrl) return null;
  return {
    imageBaseUrl: baseUrl,
    fetchCatalogue: async (signal) =>
      joinStationsWithFeatures(
        await fetchStations(baseUrl, signal),
        await fetchLayerFeatures(layerUrl, signal),
      ),
  };
}
