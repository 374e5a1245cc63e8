'use client';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSystemState } from '@server/lib/browser/queries';
import { Page } from '../shell/Page';
import { QueryBoundary } from '../ui/QueryBoundary';
import { AuditLog } from './AuditLog';
import { PushRelayCard, WebcamProviderCard, WorkerCard } from './ServiceCards';
import { WarningsCard } from './WarningsCard';

export function OverviewPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('overview.title')} description={t('overview.description')}>
      <QueryBoundary queries={{ system: useSystemState() }}>
        {({ system }) => (
          <>
            <div className="grid grid-cols-2 gap-3 xl:grid-cols-4">
              <WorkerCard system={system} />
              <PushRelayCard system={system} />
              <WebcamProviderCard system={system} source="motorway" />
              <WebcamProviderCard system={system} source="regional" />
            </div>
            <WarningsCard summary={system.warnings} />
            <AuditLog />
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}
