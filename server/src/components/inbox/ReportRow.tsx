import { getReportCoordinate, isReportLate } from '@staulotse/core/reportGroups';
import { isDetailsWindowOpen } from '@staulotse/core/reportLimits';
import type { JamReport } from '@staulotse/core/schemas/report';
import { getViennaDateTime } from '@staulotse/core/viennaTime';
import { Ban, Check, ClockAlert, Hourglass, LocateOff, MapPinOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveReportState } from '@server/lib/browser/changes';
import { useAction } from '@server/lib/browser/useAction';
import { formatDateTime } from '@server/lib/i18n/formatting';
import { DelayTypeBadge } from '../traffic/DelayBadges';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { VoicePlayer } from './VoicePlayer';

// A less accurate location may have been matched to the wrong segment.
const MAX_RELIABLE_ACCURACY_M = 200;

export function ReportRow({ report, now }: { report: JamReport; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const { date, time } = getViennaDateTime(report.createdAt);
  const accuracyM = Math.round(report.accuracyM ?? 0);
  return (
    <li className="py-1.5 pr-2 pl-4">
      <div className="flex items-center">
        <div className="flex min-w-0 grow flex-wrap items-center gap-1">
          <time dateTime={report.createdAt} className="mr-1.5 font-medium tabular-nums">
            {date === getViennaDateTime(now).date ? time : formatDateTime(report.createdAt, t)}
          </time>
          {report.category && <DelayTypeBadge delayType={report.category} />}
          {isReportLate(report) && (
            <Badge tone="warning" icon={ClockAlert}>
              {t('inbox.arrivedLate', { time: getViennaDateTime(report.receivedAt).time })}
            </Badge>
          )}
          {!getReportCoordinate(report) && <Badge icon={MapPinOff}>{t('inbox.unlocated')}</Badge>}
          {accuracyM > MAX_RELIABLE_ACCURACY_M && <Badge icon={LocateOff}>± {accuracyM} m</Badge>}
          {isDetailsWindowOpen(report, now) && (
            <Badge icon={Hourglass}>{t('inbox.windowOpen')}</Badge>
          )}
        </div>
        {report.state !== 'reviewed' && (
          <IconButton
            icon={Check}
            label={t('inbox.review')}
            disabled={isPending}
            onClick={() => runAction(() => saveReportState(report.id, 'reviewed'))}
          />
        )}
        {report.state !== 'rejected' && (
          <IconButton
            icon={Ban}
            label={t('inbox.reject')}
            disabled={isPending}
            onClick={() => runAction(() => saveReportState(report.id, 'rejected'))}
          />
        )}
      </div>
      {report.voiceKey && (
        <VoicePlayer reportId={report.id} durationS={report.voiceDurationS ?? 0} />
      )}
    </li>
  );
}
