import type { DelayedSegment } from '@staulotse/core/delay';
import type { HazardSpot } from '@staulotse/core/schemas/hazard';
import type { SpeedCheck } from '@staulotse/core/schemas/speedCheck';
import type { Webcam } from '@staulotse/core/schemas/webcam';
import type { IconName } from '@/components/Icon';
import { SPEED_CHECK_ICON } from '@/constants/icons';

export const MAP_LAYERS = ['webcams', 'delays', 'speedChecks', 'hazards'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export const LAYER_ICONS: Record<MapLayer, IconName> = {
  webcams: 'videocam-outline',
  delays: 'pulse-outline',
  speedChecks: SPEED_CHECK_ICON,
  hazards: 'flash-outline',
};

/** The rows of each layer. */
export interface MapContent {
  webcams: Webcam[];
  /** The segments with a delay or an incident, in descending order of delay. */
  delays: DelayedSegment[];
  speedChecks: SpeedCheck[];
  hazards: HazardSpot[];
}

/** What the sheet shows. It holds ids, so that the sheet follows the feeds. */
export type MapSelection =
  { layer: Exclude<MapLayer, 'webcams'>; id: string } | { layer: 'webcams'; ids: string[] };
