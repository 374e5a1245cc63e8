import { segmentInputSchema } from '@staulotse/core/schemas/admin/segment';
import type { Segment } from '@staulotse/core/schemas/segment';
import { formatSegmentTitle } from '@staulotse/core/segmentName';
import { Route, TriangleAlert } from 'lucide-react';
import dynamic from 'next/dynamic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordForm } from '@server/lib/browser/useRecordForm';
import { MapWorkspace } from '../records/MapWorkspace';
import { RecordList } from '../records/RecordList';
import { SegmentLabel } from '../traffic/SegmentLabel';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { SegmentForm } from './SegmentForm';

const SegmentMap = dynamic(() => import('./SegmentMap'), { ssr: false });

export function SegmentWorkspace({ segments }: { segments: Segment[] }): ReactNode {
  const { t } = useTranslation();
  const formState = useRecordForm('/segments', segmentInputSchema);
  return (
    <MapWorkspace map={<SegmentMap segments={segments} formState={formState} />}>
      <RecordList
        isHidden={formState.initialRecord !== null}
        records={segments}
        createLabel={t('segments.create')}
        emptyState={
          <EmptyState icon={Route} title={t('segments.empty')} hint={t('segments.emptyHint')} />
        }
        getSearchText={formatSegmentTitle}
        renderRecord={(segment) => (
          <>
            <SegmentLabel segment={segment} />
            {segment.active && segment.hazard && (
              <Badge tone="warning" icon={TriangleAlert}>
                {t('segments.hazardBadge')}
              </Badge>
            )}
            {!segment.active && <Badge>{t('segments.inactive')}</Badge>}
          </>
        )}
        onCreate={() => formState.openForm({ geometry: '', hazard: false, active: true })}
        onSelect={formState.openForm}
      />
      <SegmentForm segments={segments} formState={formState} />
    </MapWorkspace>
  );
}
