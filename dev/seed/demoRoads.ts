/** A named waypoint is a junction and ends a section. Positions are approximate. */
export type Waypoint = [lat: number, lng: number, junctionName?: string];

export interface DemoRoad {
  road: string;
  /** The signposted destinations: first along the waypoints, then against them. */
  directions: [string, string];
  /** Replaces the name that the junctions would give to a road of one section. */
  sectionName?: string;
  waypoints: Waypoint[];
}

// prettier-ignore
export const DEMO_ROADS: DemoRoad[] = [
  {
    road: 'A7',
    directions: ['Knoten Linz', 'Freistadt'],
    waypoints: [
      [48.3384, 14.409, 'Gallneukirchen'], [48.3352, 14.396], [48.3338, 14.381],
      [48.3343, 14.368, 'Treffling'], [48.3352, 14.355], [48.3331, 14.341], [48.3292, 14.329],
      [48.3271, 14.319, 'Dornach'], [48.3262, 14.308], [48.3246, 14.2985], [48.3216, 14.296], [48.3196, 14.2987],
      [48.3172, 14.3028, 'Hafenstraße'], [48.3115, 14.3085], [48.304, 14.3125], [48.295, 14.3172],
      [48.2868, 14.3175, 'Voest'], [48.2825, 14.3135], [48.2806, 14.306], [48.28, 14.3004],
      [48.2786, 14.2956, 'Knoten Hummelhof'], [48.2713, 14.2956], [48.2652, 14.2979],
      [48.2608, 14.2972, 'Salzburger Straße'], [48.243, 14.2975], [48.231, 14.298],
      [48.2235, 14.3008, 'Knoten Linz'],
    ],
  },
  {
    road: 'A1',
    directions: ['Salzburg', 'Wien'],
    waypoints: [
      [48.2025, 14.4738, 'Enns-Ost'], [48.2075, 14.449], [48.2145, 14.427],
      [48.2183, 14.407, 'Asten-St. Florian'], [48.2262, 14.373], [48.2305, 14.343], [48.2278, 14.318],
      [48.2227, 14.302, 'Knoten Linz'], [48.2125, 14.278], [48.2015, 14.256],
      [48.193, 14.2366, 'Knoten Haid'],
    ],
  },
  {
    road: 'B127',
    directions: ['Linz', 'Rohrbach'],
    waypoints: [
      [48.3495, 14.153, 'Walding'], [48.3442, 14.161],
      [48.3368, 14.176, 'Ottensheim'], [48.3322, 14.196], [48.3235, 14.213], [48.3152, 14.226],
      [48.3117, 14.238, 'Puchenau'], [48.3085, 14.254], [48.3068, 14.268], [48.3095, 14.2777],
      [48.3112, 14.2825, 'Urfahr'],
    ],
  },
  {
    road: 'B1',
    directions: ['Linz', 'Wels'],
    waypoints: [
      [48.2139, 14.1812, 'Hörsching'], [48.2215, 14.202],
      [48.2306, 14.2218, 'Trauner Kreuzung'], [48.2395, 14.246],
      [48.2488, 14.27, 'Wegscheid'], [48.2555, 14.286],
      [48.26, 14.2966, 'Salzburger Straße'],
    ],
  },
  {
    road: 'B139',
    directions: ['Linz', 'Haid'],
    waypoints: [
      [48.2045, 14.2474, 'Haid'], [48.2115, 14.231], [48.2205, 14.2215],
      [48.2306, 14.2219, 'Trauner Kreuzung'], [48.2455, 14.236], [48.2585, 14.253], [48.2725, 14.277], [48.2812, 14.2858],
      [48.2838, 14.2843, 'Westbrücke'], [48.2925, 14.2832], [48.2998, 14.2812],
      [48.3055, 14.2797, 'Römerbergtunnel'],
    ],
  },
  {
    road: 'B3',
    directions: ['Linz', 'Perg'],
    sectionName: 'Steyregger Brücke',
    waypoints: [[48.2809, 14.37, 'Steyregg'], [48.2858, 14.356], [48.2872, 14.3435], [48.2873, 14.3202, 'Chemieknoten']],
  },
  {
    road: 'B129',
    directions: ['Zentrum', 'Urfahr'],
    sectionName: 'Nibelungenbrücke',
    waypoints: [[48.3098, 14.2837, 'Urfahr'], [48.3066, 14.286, 'Hauptplatz']],
  },
  {
    road: 'A26',
    directions: ['Süd', 'Nord'],
    sectionName: 'Donautalbrücke',
    waypoints: [[48.3071, 14.2691, 'Nordufer'], [48.3045, 14.2674, 'Südufer']],
  },
];

export const DEMO_HOTSPOTS = [
  { road: 'A7', name: 'Voestbrücke', lat: 48.3196, lng: 14.2987, hazard: false },
  { road: 'A7', name: 'Tunnel Bindermichl', lat: 48.2713, lng: 14.2956, hazard: true },
  { road: 'A7', name: 'Franzosenhausweg', lat: 48.243, lng: 14.2975, hazard: false },
  { road: 'B127', name: 'Rudolfstraße', lat: 48.3095, lng: 14.2777, hazard: false },
  { road: 'B1', name: 'Mona-Lisa-Tunnel', lat: 48.2519, lng: 14.3408, hazard: true },
];
