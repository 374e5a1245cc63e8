'use client';

import { speedCheckInputSchema } from '@staulotse/core/schemas/admin/records';
import type { Segment } from '@staulotse/core/schemas/segment';
import type { SpeedCheck } from '@staulotse/core/schemas/speedCheck';
import { Radar } from 'lucide-react';
import dynamic from 'next/dynamic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSegments, useSpeedChecks } from '@server/lib/browser/queries';
import { useServerTime } from '@server/lib/browser/serverClock';
import { useRecordForm } from '@server/lib/browser/useRecordForm';
import { PositionFields } from '../form/PositionFields';
import { TextField } from '../form/TextField';
import { createPeriodFromNow, requireListablePeriod, ValidityFields } from '../form/ValidityFields';
import { Page } from '../shell/Page';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { MapWorkspace } from './MapWorkspace';
import { RecordForm } from './RecordForm';
import { RecordList } from './RecordList';
import { getValidityState, sortByValidityState, ValiditySummary } from './ValiditySummary';

const PointMap = dynamic(() => import('./PointMap'), { ssr: false });

const formSchema = requireListablePeriod(speedCheckInputSchema);

const DEFAULT_DURATION_HOURS = 2;

function SpeedCheckWorkspace({
  speedChecks,
  segments,
}: {
  speedChecks: SpeedCheck[];
  segments: Segment[];
}): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'records.speedChecks' });
  const now = useServerTime();
  const formState = useRecordForm('/speedchecks', formSchema);
  const points = speedChecks
    .filter((record) => getValidityState(record, now) !== 'expired')
    .map((record) => ({
      record,
      label: record.roadName,
      onSelect: () => formState.openForm(record),
    }));

  return (
    <MapWorkspace
      map={<PointMap icon={Radar} segments={segments} points={points} formState={formState} />}
    >
      <RecordList
        isHidden={formState.initialRecord !== null}
        records={sortByValidityState(speedChecks, now)}
        createLabel={t('create')}
        emptyState={<EmptyState icon={Radar} title={t('empty')} hint={t('emptyHint')} />}
        getSearchText={({ roadName }) => roadName}
        renderRecord={(speedCheck) => (
          <ValiditySummary title={speedCheck.roadName} period={speedCheck} now={now} />
        )}
        onCreate={() => formState.openForm(createPeriodFromNow(DEFAULT_DURATION_HOURS))}
        onSelect={formState.openForm}
      />
      <RecordForm state={formState} createTitle={t('create')} editTitle={t('edit')}>
        <PositionFields />
        <TextField
          name="roadName"
          label={t('roadName')}
          hint={t('roadNameHint')}
          schema={speedCheckInputSchema.shape.roadName}
          autoFocus
        />
        <ValidityFields />
      </RecordForm>
    </MapWorkspace>
  );
}

export function SpeedChecksPage(): ReactNode {
  const { t } = useTranslation();
  const queries = { speedChecks: useSpeedChecks(), segments: useSegments() };
  return (
    <Page title={t('records.speedChecks.title')} description={t('records.speedChecks.description')}>
      <QueryBoundary queries={queries}>{(data) => <SpeedCheckWorkspace {...data} />}</QueryBoundary>
    </Page>
  );
}
