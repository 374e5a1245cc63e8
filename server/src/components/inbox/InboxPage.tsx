'use client';

import {
  storedReportStateSchema,
  type StoredReportState,
} from '@staulotse/core/schemas/admin/report';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReports, useSegments, useStatuses } from '@server/lib/browser/queries';
import { Page } from '../shell/Page';
import { ChipGroup } from '../ui/ChipGroup';
import { QueryBoundary } from '../ui/QueryBoundary';
import { BacklogBanner } from './BacklogBanner';
import { Inbox } from './Inbox';

export function InboxPage(): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<StoredReportState>('received');
  const queries = { reports: useReports(state), segments: useSegments(), statuses: useStatuses() };
  const stateOptions = storedReportStateSchema.options.map((value) => ({
    value,
    label: t(`inbox.states.${value}`),
  }));
  return (
    <Page
      title={t('inbox.title')}
      description={t('inbox.description')}
      actions={
        <ChipGroup
          label={t('common.filter')}
          options={stateOptions}
          value={state}
          onChange={setState}
        />
      }
    >
      {state === 'received' && <BacklogBanner />}
      <QueryBoundary queries={queries}>
        {(data) => <Inbox key={state} state={state} {...data} />}
      </QueryBoundary>
    </Page>
  );
}
