import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WarningSummary } from '@server/lib/db/warningLog';
import { Card, CardHeader } from '../ui/Card';

function Statistic({ label, value }: { label: string; value: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="flex flex-col-reverse justify-end px-4 py-3">
      <dt className="text-xs text-secondary">{label}</dt>
      <dd className="text-2xl font-bold tabular-nums">
        {value.toLocaleString(t('common.languageTag'))}
      </dd>
    </div>
  );
}

export function WarningsCard({
  summary: { counts, failureReasons },
}: {
  summary: WarningSummary;
}): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'overview.warnings' });
  const { delay, speedcheck } = counts;
  return (
    <Card aria-label={t('title')} className="shrink-0">
      <CardHeader title={t('title')} />
      <dl className="grid grid-cols-4 divide-x">
        <Statistic label={t('sentDelays')} value={delay.sent} />
        <Statistic label={t('sentSpeedChecks')} value={speedcheck.sent} />
        <Statistic
          label={t('pending')}
          value={delay.pending + delay.sending + speedcheck.pending + speedcheck.sending}
        />
        <Statistic label={t('failed')} value={delay.failed + speedcheck.failed} />
      </dl>
      <ul className="flex flex-wrap gap-x-6 gap-y-1 border-t px-4 py-2.5 text-secondary empty:hidden">
        {failureReasons.map(({ reason, count }) => (
          <li key={reason}>
            <strong className="text-warning tabular-nums">{count} ×</strong>{' '}
            {t(`reasons.${reason}`)}
          </li>
        ))}
      </ul>
    </Card>
  );
}
