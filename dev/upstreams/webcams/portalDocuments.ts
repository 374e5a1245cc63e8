import { MOTORWAY_SITES, REGIONAL_SITES, type DemoSite } from './cameras';

const LAYER_PAGE_SIZE = 10;

export interface DemoCamera {
  site: DemoSite;
  destination: string;
  /** Path and query of the image on the fake portals. */
  imagePath: string;
}

const STATIONS = REGIONAL_SITES.map((site, index) => ({ site, stationId: 101 + index }));

const REGIONAL_CAMERAS = STATIONS.flatMap(({ site, stationId }) =>
  site.destinations.map((destination, index) => ({
    site,
    destination,
    imagePath: `/regional/${stationId}/KAM${index + 1}`,
  })),
);

const MOTORWAY_CAMERAS = MOTORWAY_SITES.flatMap((site, siteIndex) =>
  site.destinations.map((destination, index) => {
    const cameraId = `${padRoadNumber(site.road, 3)}_${siteIndex + 1},500_${index + 1}`;
    return { site, destination, cameraId, imagePath: `/motorway/image?user=demo&id=${cameraId}` };
  }),
);

export const DEMO_CAMERAS: DemoCamera[] = [...REGIONAL_CAMERAS, ...MOTORWAY_CAMERAS];

function padRoadNumber(road: string, digitCount: number): string {
  return road[0] + road.slice(1).padStart(digitCount, '0');
}

export function buildStationList(): object[] {
  return STATIONS.map(({ site, stationId }) => ({
    STATIONSADRESSE: stationId,
    STATIONSNAME: site.name,
    STRASSE: site.road,
    KM: '4,2',
    GEM_NAME: 'Linz',
    KAM1_Freigabe: 1,
    KAM2_Freigabe: Number(site.destinations.length >= 2),
    KAM3_Freigabe: Number(site.destinations.length >= 3),
    KAM4_Freigabe: Number(site.destinations.length >= 4),
  }));
}

export function buildLayerPage(resultOffset: number): object {
  const endOffset = resultOffset + LAYER_PAGE_SIZE;
  return {
    features: STATIONS.slice(resultOffset, endOffset).map(({ site, stationId }) => ({
      attributes: { STATIONSADRESSE: stationId },
      geometry: { x: site.lng, y: site.lat },
    })),
    exceededTransferLimit: endOffset < STATIONS.length,
  };
}

export function buildMotorwayList(imageOrigin: string): object[] {
  return MOTORWAY_CAMERAS.map(({ site, destination, cameraId, imagePath }) => ({
    wcs_id: cameraId,
    wgs84_lat: site.lat,
    wgs84_lon: site.lng,
    position_txt: `${padRoadNumber(site.road, 2)} ${site.name}`,
    direction_txt: `Richtung ${destination}`,
    url_campic: imageOrigin + imagePath,
  }));
}
