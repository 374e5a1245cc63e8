'use client';

import { toggleItem } from '@staulotse/core/collections';
import { trafficNoticeInputSchema } from '@staulotse/core/schemas/admin/records';
import type { TrafficNotice } from '@staulotse/core/schemas/notice';
import type { Segment } from '@staulotse/core/schemas/segment';
import { Newspaper } from 'lucide-react';
import dynamic from 'next/dynamic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices, useSegments } from '@server/lib/browser/queries';
import { useServerTime } from '@server/lib/browser/serverClock';
import { useRecordForm } from '@server/lib/browser/useRecordForm';
import { TextField } from '../form/TextField';
import { createPeriodFromNow, requireListablePeriod, ValidityFields } from '../form/ValidityFields';
import { Page } from '../shell/Page';
import { SegmentPicker } from '../traffic/SegmentPicker';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { MapWorkspace } from './MapWorkspace';
import { RecordForm } from './RecordForm';
import { RecordList } from './RecordList';
import { getValidityState, sortByValidityState, ValiditySummary } from './ValiditySummary';

const NoticeMap = dynamic(() => import('./NoticeMap'), { ssr: false });

const formSchema = requireListablePeriod(trafficNoticeInputSchema);

const DEFAULT_DURATION_HOURS = 24;

function NoticeWorkspace({
  notices,
  segments,
}: {
  notices: TrafficNotice[];
  segments: Segment[];
}): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'records.notices' });
  const now = useServerTime();
  const formState = useRecordForm('/notices', formSchema);
  const { headline, text } = trafficNoticeInputSchema.shape;
  const isFormOpen = formState.initialRecord !== null;
  const selectedIds = formState.values.segmentIds ?? [];
  const currentNotices = notices.filter((notice) => getValidityState(notice, now) === 'current');

  const map = isFormOpen ? (
    <NoticeMap
      segments={segments}
      highlightedIds={selectedIds}
      focusedIds={formState.initialRecord?.segmentIds}
      onSelect={({ id }) => formState.setValues({ segmentIds: toggleItem(selectedIds, id) })}
    />
  ) : (
    <NoticeMap
      segments={segments}
      highlightedIds={currentNotices.flatMap(({ segmentIds }) => segmentIds)}
    />
  );

  return (
    <MapWorkspace map={map}>
      <RecordList
        isHidden={isFormOpen}
        records={sortByValidityState(notices, now)}
        createLabel={t('create')}
        emptyState={<EmptyState icon={Newspaper} title={t('empty')} hint={t('emptyHint')} />}
        getSearchText={(notice) => `${notice.headline} ${notice.text}`}
        renderRecord={(notice) => (
          <ValiditySummary title={notice.headline} period={notice} now={now} />
        )}
        onCreate={() =>
          formState.openForm({ ...createPeriodFromNow(DEFAULT_DURATION_HOURS), segmentIds: [] })
        }
        onSelect={formState.openForm}
      />
      <RecordForm state={formState} createTitle={t('create')} editTitle={t('edit')}>
        <TextField name="headline" label={t('headline')} schema={headline} autoFocus />
        <TextField name="text" label={t('text')} schema={text} isMultiline />
        <ValidityFields />
        <SegmentPicker
          label={t('segments')}
          hint={t('segmentsHint')}
          error={formState.form.formState.errors.segmentIds && t('tooManySegments')}
          segments={segments}
          selectedIds={selectedIds}
          allowsMultiple
          onChange={(segmentIds) => formState.setValues({ segmentIds })}
        />
      </RecordForm>
    </MapWorkspace>
  );
}

export function NoticesPage(): ReactNode {
  const { t } = useTranslation();
  const queries = { notices: useNotices(), segments: useSegments() };
  return (
    <Page title={t('records.notices.title')} description={t('records.notices.description')}>
      <QueryBoundary queries={queries}>{(data) => <NoticeWorkspace {...data} />}</QueryBoundary>
    </Page>
  );
}
