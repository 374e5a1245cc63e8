export type Landscape = 'country' | 'city' | 'bridge' | 'industry';

export interface DemoSite {
  road: string;
  name: string;
  lat: number;
  lng: number;
  landscape: Landscape;
  /** One camera per entry: the destination that it faces. */
  destinations: string[];
}

/** The name in the app of the camera that always serves the same old picture. */
export const FROZEN_WEBCAM_NAME = 'B127 Walding';
/** The name in the app of the camera whose image request always fails. */
export const BROKEN_WEBCAM_NAME = 'B139 Haid';

// prettier-ignore
export const MOTORWAY_SITES: DemoSite[] = [
  { road: 'A7', name: 'Gallneukirchen', lat: 48.3376, lng: 14.4058, landscape: 'country', destinations: ['Linz'] },
  { road: 'A7', name: 'Treffling', lat: 48.3346, lng: 14.3641, landscape: 'country', destinations: ['Linz', 'Freistadt'] },
  { road: 'A7', name: 'Dornach', lat: 48.3275, lng: 14.321, landscape: 'country', destinations: ['Linz'] },
  { road: 'A7', name: 'Voestbrücke', lat: 48.3203, lng: 14.2978, landscape: 'bridge', destinations: ['Hafen', 'Urfahr'] },
  { road: 'A7', name: 'Hafenstraße', lat: 48.3149, lng: 14.3051, landscape: 'city', destinations: ['Süden'] },
  { road: 'A7', name: 'Prinz-Eugen-Straße', lat: 48.3018, lng: 14.3137, landscape: 'city', destinations: ['Norden'] },
  { road: 'A7', name: 'Voest', lat: 48.2884, lng: 14.3174, landscape: 'industry', destinations: ['Süden'] },
  { road: 'A7', name: 'Hummelhof', lat: 48.2775, lng: 14.2956, landscape: 'city', destinations: ['Zentrum'] },
  { road: 'A7', name: 'Franzosenhausweg', lat: 48.2448, lng: 14.2975, landscape: 'industry', destinations: ['Linz', 'Wien'] },
  { road: 'A1', name: 'Enns', lat: 48.2045, lng: 14.4639, landscape: 'country', destinations: ['Linz'] },
  { road: 'A1', name: 'Asten', lat: 48.2191, lng: 14.4036, landscape: 'country', destinations: ['Wien'] },
  { road: 'A1', name: 'Knoten Linz', lat: 48.2242, lng: 14.3068, landscape: 'country', destinations: ['Salzburg', 'Wien'] },
  { road: 'A1', name: 'Ansfelden', lat: 48.2103, lng: 14.2736, landscape: 'industry', destinations: ['Salzburg'] },
  { road: 'A26', name: 'Donautalbrücke', lat: 48.3058, lng: 14.2683, landscape: 'bridge', destinations: ['Süden'] },
];

// prettier-ignore
export const REGIONAL_SITES: DemoSite[] = [
  { road: 'B127', name: 'Walding', lat: 48.3474, lng: 14.1562, landscape: 'country', destinations: ['Linz'] },
  { road: 'B127', name: 'Ottensheim', lat: 48.3359, lng: 14.18, landscape: 'country', destinations: ['Linz', 'Rohrbach'] },
  { road: 'B127', name: 'Puchenau', lat: 48.3111, lng: 14.2412, landscape: 'country', destinations: ['Linz', 'Rohrbach'] },
  { road: 'B127', name: 'Rudolfstraße', lat: 48.3102, lng: 14.2796, landscape: 'city', destinations: ['Zentrum'] },
  { road: 'B129', name: 'Nibelungenbrücke', lat: 48.3082, lng: 14.2849, landscape: 'bridge', destinations: ['Zentrum', 'Urfahr'] },
  { road: 'B3', name: 'Steyregger Brücke', lat: 48.2869, lng: 14.346, landscape: 'bridge', destinations: ['Linz', 'Perg', 'Steyregg', 'Hafen'] },
  { road: 'B1', name: 'Hörsching', lat: 48.2154, lng: 14.1854, landscape: 'country', destinations: ['Wels'] },
  { road: 'B1', name: 'Trauner Kreuzung', lat: 48.2315, lng: 14.2242, landscape: 'industry', destinations: ['Linz', 'Wels', 'Traun'] },
  { road: 'B1', name: 'Wegscheid', lat: 48.2501, lng: 14.2732, landscape: 'city', destinations: ['Linz'] },
  { road: 'B139', name: 'Haid', lat: 48.2059, lng: 14.2441, landscape: 'country', destinations: ['Linz'] },
  { road: 'B139', name: 'Leonding', lat: 48.2669, lng: 14.2674, landscape: 'country', destinations: ['Linz', 'Traun'] },
  { road: 'B139', name: 'Westbrücke', lat: 48.2847, lng: 14.2842, landscape: 'city', destinations: ['Zentrum', 'Leonding'] },
];
