'use client';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSegments, useStatuses } from '@server/lib/browser/queries';
import { Page } from '../shell/Page';
import { NoSegments } from '../traffic/NoSegments';
import { Card } from '../ui/Card';
import { QueryBoundary } from '../ui/QueryBoundary';
import { StatusBoard } from './StatusBoard';

export function StatusBoardPage(): ReactNode {
  const { t } = useTranslation();
  const queries = { segments: useSegments(), statuses: useStatuses() };
  return (
    <Page title={t('statuses.title')} description={t('statuses.description')}>
      <QueryBoundary queries={queries}>
        {(data) => (
          <Card className="grow">
            {data.segments.some(({ active }) => active) ? (
              <StatusBoard {...data} />
            ) : (
              <NoSegments />
            )}
          </Card>
        )}
      </QueryBoundary>
    </Page>
  );
}
