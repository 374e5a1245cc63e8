import { MINUTE_MS } from '@staulotse/core/duration';
import type { WebcamSource } from '@staulotse/core/schemas/webcam';
import { BellRing, Cctv, HeartPulse, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SystemState } from '@server/lib/admin/systemState';
import { useServerTime } from '@server/lib/browser/serverClock';
import { formatAge } from '@server/lib/i18n/formatting';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/ItemLabel';

// The worker records a heartbeat every minute.
const MAX_HEARTBEAT_AGE_MS = 3 * MINUTE_MS;

const SERVICE_STATE_TONES = {
  running: 'success',
  configured: 'success',
  connected: 'success',
  waiting: 'neutral',
  unconfigured: 'warning',
  stopped: 'danger',
  failing: 'danger',
} as const;

interface ServiceCardProps {
  icon: LucideIcon;
  name: string;
  state: keyof typeof SERVICE_STATE_TONES;
  children: ReactNode;
}

function ServiceCard({ icon, name, state, children }: ServiceCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card aria-label={name} className="flex-row gap-3 p-3.5">
      <IconTile icon={icon} tone={SERVICE_STATE_TONES[state]} />
      <div className="min-w-0">
        <h2 className="text-xs text-secondary">{name}</h2>
        <p className="text-base/5 font-semibold">{t(`overview.serviceStates.${state}`)}</p>
        <p className="mt-1 text-xs wrap-anywhere text-secondary">{children}</p>
      </div>
    </Card>
  );
}

export function WorkerCard({ system: { lastHeartbeatAt } }: { system: SystemState }): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime();
  const isRunning =
    lastHeartbeatAt !== null && now.getTime() - Date.parse(lastHeartbeatAt) <= MAX_HEARTBEAT_AGE_MS;
  return (
    <ServiceCard
      icon={HeartPulse}
      name={t('overview.worker')}
      state={isRunning ? 'running' : 'stopped'}
    >
      {lastHeartbeatAt && t('overview.lastHeartbeat', { age: formatAge(lastHeartbeatAt, now, t) })}{' '}
      {!isRunning && t('overview.workerStoppedHint')}
    </ServiceCard>
  );
}

export function PushRelayCard({ system }: { system: SystemState }): ReactNode {
  const { t } = useTranslation();
  const state = system.unconfiguredUpstreams.includes('pushRelay') ? 'unconfigured' : 'configured';
  return (
    <ServiceCard icon={BellRing} name={t('overview.pushRelay')} state={state}>
      {t(`overview.pushRelayHints.${state}`)}
    </ServiceCard>
  );
}

export function WebcamProviderCard({
  system,
  source,
}: {
  system: SystemState;
  source: WebcamSource;
}): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime();
  const name = t(`overview.webcamProviders.${source}`);
  const isConfigured = !system.unconfiguredUpstreams.includes(`${source}Webcams`);
  const provider = system.webcamProviders.find((candidate) => candidate.source === source);

  if (!isConfigured || !provider) {
    const state = isConfigured ? 'waiting' : 'unconfigured';
    return (
      <ServiceCard icon={Cctv} name={name} state={state}>
        {t(`overview.webcamProviderHints.${state}`)}
      </ServiceCard>
    );
  }
  return (
    <ServiceCard icon={Cctv} name={name} state={provider.lastError ? 'failing' : 'connected'}>
      {provider.lastSuccessAt &&
        t('overview.lastSync', { age: formatAge(provider.lastSuccessAt, now, t) })}{' '}
      {provider.lastError}
    </ServiceCard>
  );
}
