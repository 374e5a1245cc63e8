'use client';

import { hazardSpotInputSchema } from '@staulotse/core/schemas/admin/records';
import type { HazardSpot } from '@staulotse/core/schemas/hazard';
import type { Segment } from '@staulotse/core/schemas/segment';
import { TriangleAlert } from 'lucide-react';
import dynamic from 'next/dynamic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHazardSpots, useSegments } from '@server/lib/browser/queries';
import { useRecordForm } from '@server/lib/browser/useRecordForm';
import { NumberField } from '../form/NumberField';
import { PositionFields } from '../form/PositionFields';
import { TextField } from '../form/TextField';
import { Page } from '../shell/Page';
import { EmptyState } from '../ui/EmptyState';
import { IconTile, ItemLabel } from '../ui/ItemLabel';
import { QueryBoundary } from '../ui/QueryBoundary';
import { MapWorkspace } from './MapWorkspace';
import { RecordForm } from './RecordForm';
import { RecordList } from './RecordList';

const PointMap = dynamic(() => import('./PointMap'), { ssr: false });

const DEFAULT_RADIUS_M = 100;

function HazardSummary({
  hazard: { description, radiusM, bearingDeg },
}: {
  hazard: HazardSpot;
}): ReactNode {
  const { t } = useTranslation();
  const direction =
    bearingDeg === null
      ? t('records.hazards.allDirections')
      : t('records.hazards.oneDirection', { bearingDeg });
  return (
    <ItemLabel
      badge={<IconTile icon={TriangleAlert} tone="warning" />}
      title={description}
      subtitle={`${t('records.hazards.radius')} ${radiusM} m · ${direction}`}
    />
  );
}

function HazardWorkspace({
  hazards,
  segments,
}: {
  hazards: HazardSpot[];
  segments: Segment[];
}): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'records.hazards' });
  const formState = useRecordForm('/hazards', hazardSpotInputSchema);
  const { description, radiusM, bearingDeg } = hazardSpotInputSchema.shape;
  const points = hazards.map((record) => ({
    record,
    label: record.description,
    onSelect: () => formState.openForm(record),
  }));

  return (
    <MapWorkspace
      map={
        <PointMap icon={TriangleAlert} segments={segments} points={points} formState={formState} />
      }
    >
      <RecordList
        isHidden={formState.initialRecord !== null}
        records={hazards}
        createLabel={t('create')}
        emptyState={<EmptyState icon={TriangleAlert} title={t('empty')} hint={t('emptyHint')} />}
        getSearchText={(hazard) => hazard.description}
        renderRecord={(hazard) => <HazardSummary hazard={hazard} />}
        onCreate={() => formState.openForm({ radiusM: DEFAULT_RADIUS_M })}
        onSelect={formState.openForm}
      />
      <RecordForm state={formState} createTitle={t('create')} editTitle={t('edit')}>
        <PositionFields />
        <TextField
          name="description"
          label={t('spokenText')}
          hint={t('spokenTextHint')}
          schema={description}
          autoFocus
        />
        <NumberField
          name="radiusM"
          label={t('radius')}
          hint={t('radiusHint')}
          schema={radiusM}
          unit="m"
        />
        <NumberField
          name="bearingDeg"
          label={t('bearing')}
          hint={t('bearingHint')}
          schema={bearingDeg.unwrap().unwrap()}
          unit="°"
        />
      </RecordForm>
    </MapWorkspace>
  );
}

export function HazardsPage(): ReactNode {
  const { t } = useTranslation();
  const queries = { hazards: useHazardSpots(), segments: useSegments() };
  return (
    <Page title={t('records.hazards.title')} description={t('records.hazards.description')}>
      <QueryBoundary queries={queries}>{(data) => <HazardWorkspace {...data} />}</QueryBoundary>
    </Page>
  );
}
