import { isStatusStale } from '@staulotse/core/delay';
import {
  countCategories,
  getReportCoordinate,
  isReportLate,
  type ReportGroup,
} from '@staulotse/core/reportGroups';
import { ArrowLeftRight, ClockAlert, MapPin, MapPinOff, Mic } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '@server/lib/i18n/formatting';
import { DelayTypeBadge } from '../traffic/DelayBadges';
import { SegmentLabel } from '../traffic/SegmentLabel';
import type { StatusIndex } from '../traffic/statusIndex';
import { Badge } from '../ui/Badge';
import { ItemLabel } from '../ui/ItemLabel';
import { getDelayTone } from '../ui/tones';

export function GroupLabel({ group }: { group: ReportGroup }): ReactNode {
  const { t } = useTranslation();
  if (group.segment) return <SegmentLabel segment={group.segment} />;
  const reason = getReportCoordinate(group.reports[0]) ? 'unmatched' : 'unlocated';
  const Icon = reason === 'unmatched' ? MapPin : MapPinOff;
  return (
    <ItemLabel
      badge={
        <span className="grid h-6 w-11 shrink-0 place-items-center rounded-md bg-control">
          <Icon className="size-3.5" />
        </span>
      }
      title={t(`inbox.${reason}`)}
      subtitle={t(`inbox.${reason}Hint`)}
    />
  );
}

interface GroupSummaryProps {
  group: ReportGroup;
  statusIndex: StatusIndex;
  now: Date;
}

export function GroupSummary({ group, statusIndex, now }: GroupSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { reports, segment } = group;
  const status = segment && statusIndex.get(segment.id);
  const voiceCount = reports.filter(({ voiceKey }) => voiceKey).length;
  const lateCount = reports.filter(isReportLate).length;
  return (
    <span className="flex min-w-0 grow flex-col gap-2">
      <GroupLabel group={group} />
      <span className="flex flex-wrap items-center gap-x-2 gap-y-1">
        <strong className="font-semibold text-accent">
          {t('inbox.reportCount', { count: reports.length })}
        </strong>
        {status && !isStatusStale(status, now) && (
          <span className="flex max-lg:order-last max-lg:w-full">
            <Badge tone={getDelayTone(status.delayMin)}>
              {t('inbox.liveDelay', { minutes: status.delayMin })}
            </Badge>
          </span>
        )}
        <span className="ml-auto text-xs text-secondary">
          {formatAge(reports[0].receivedAt, now, t)}
        </span>
      </span>
      <span className="flex flex-wrap gap-1 empty:hidden">
        {countCategories(reports).map(({ category, count }) => (
          <DelayTypeBadge key={category} delayType={category} count={count} />
        ))}
        {voiceCount > 0 && (
          <Badge tone="accent" icon={Mic}>
            {t('inbox.voice')} {voiceCount}
          </Badge>
        )}
        {lateCount > 0 && (
          <Badge tone="warning" icon={ClockAlert}>
            {t('inbox.late')} {lateCount}
          </Badge>
        )}
        {group.isDirectionUnknown && (
          <Badge icon={ArrowLeftRight}>{t('inbox.directionUnknown')}</Badge>
        )}
      </span>
    </span>
  );
}
