import type { WebcamSource } from '@staulotse/core/schemas/webcam';
import { getConfig } from '../config';
import { createMotorwayProvider } from './motorwayProvider';
import type { WebcamProvider } from './provider';
import { createRegionalProvider } from './regionalProvider';

const PROVIDER_FACTORIES = { motorway: createMotorwayProvider, regional: createRegionalProvider };

export function findConfiguredProvider(source: WebcamSource): WebcamProvider | null {
  return PROVIDER_FACTORIES[source](getConfig());
}
