import { getConfig, listUnconfiguredUpstreams, type UpstreamName } from '../config';
import { summarizeWarnings, type WarningSummary } from '../db/warningLog';
import { listWebcamProviderStates, type WebcamProviderState } from '../db/webcamProviders';
import { findLastHeartbeat } from '../db/workerHeartbeat';

export interface SystemState {
  lastHeartbeatAt: string | null;
  unconfiguredUpstreams: UpstreamName[];
  webcamProviders: WebcamProviderState[];
  warnings: WarningSummary;
}

export async function getSystemState(now: Date): Promise<SystemState> {
  const [lastHeartbeatAt, webcamProviders, warnings] = await Promise.all([
    findLastHeartbeat(),
    listWebcamProviderStates(),
    summarizeWarnings(now),
  ]);
  const unconfiguredUpstreams = listUnconfiguredUpstreams(getConfig());
  return { lastHeartbeatAt, unconfiguredUpstreams, webcamProviders, warnings };
}
