import type { Coordinate } from '@staulotse/core/schemas/common';
import type { ReactNode } from 'react';
import Svg, { G, Polyline, Text } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { calculateMetersPerPoint } from '@/lib/map/zoom';
import type { MapLine } from '@/lib/services/trafficMap';
import { projectCoordinate, type Camera } from './camera';

// prettier-ignore
const RIVERS = [
  {
    name: 'Donau',
    widthM: 280,
    waypoints: [
      [48.325, 14.04], [48.312, 14.1], [48.316, 14.15], [48.328, 14.178], [48.327, 14.198], [48.313, 14.223],
      [48.307, 14.248], [48.3055, 14.268], [48.3081, 14.285], [48.3165, 14.2935], [48.3196, 14.2987],
      [48.3215, 14.31], [48.316, 14.325], [48.302, 14.336], [48.2871, 14.3435], [48.272, 14.353],
      [48.258, 14.38], [48.253, 14.42], [48.243, 14.47], [48.24, 14.52], [48.228, 14.58],
    ],
  },
  {
    name: 'Traun',
    widthM: 90,
    waypoints: [[48.17, 14.12], [48.195, 14.2], [48.212, 14.25], [48.228, 14.29], [48.247, 14.325], [48.263, 14.343], [48.263, 14.37]],
  },
];

const TOWNS = [
  { name: 'Linz', lat: 48.296, lng: 14.297 },
  { name: 'Urfahr', lat: 48.326, lng: 14.272 },
  { name: 'Leonding', lat: 48.279, lng: 14.245 },
  { name: 'Traun', lat: 48.221, lng: 14.245 },
  { name: 'Ebelsberg', lat: 48.24, lng: 14.338 },
  { name: 'Steyregg', lat: 48.292, lng: 14.375 },
  { name: 'Wilhering', lat: 48.312, lng: 14.19 },
  { name: 'Enns', lat: 48.216, lng: 14.478 },
];

/** Draws `lines` over a schematic base map of the region's rivers and towns. */
export function FakeMapCanvas({ camera, lines }: { camera: Camera; lines: MapLine[] }): ReactNode {
  function formatPoints(path: Coordinate[]): string {
    return path
      .map((coordinate) => projectCoordinate(coordinate, camera))
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ');
  }

  return (
    <Svg width="100%" height="100%" aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {RIVERS.map(({ name, widthM, waypoints }) => (
          <Polyline
            key={name}
            points={formatPoints(waypoints.map(([lat, lng]) => ({ lat, lng })))}
            stroke={colors.mapWater}
            strokeWidth={2 + widthM / calculateMetersPerPoint(camera.zoom)}
          />
        ))}
        {TOWNS.map((town) => (
          <Text
            key={town.name}
            {...projectCoordinate(town, camera)}
            fill={colors.mapUnselectedLine}
            fontSize={11}
            fontFamily="system-ui"
            textAnchor="middle"
          >
            {town.name}
          </Text>
        ))}
        {lines
          .toSorted((left, right) => (left.zIndex ?? 0) - (right.zIndex ?? 0))
          .map(({ id, path, color, width, isDashed }) => (
            <Polyline
              key={id}
              points={formatPoints(path)}
              stroke={color}
              strokeWidth={width}
              strokeDasharray={isDashed ? '4 6' : undefined}
            />
          ))}
      </G>
    </Svg>
  );
}
