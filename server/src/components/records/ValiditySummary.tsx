import type { ValidityPeriod } from '@staulotse/core/schemas/admin/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPeriod } from '@server/lib/i18n/formatting';
import { Badge } from '../ui/Badge';
import { ItemLabel } from '../ui/ItemLabel';

const VALIDITY_TONES = { current: 'success', scheduled: 'accent', expired: 'neutral' } as const;
type ValidityState = keyof typeof VALIDITY_TONES;

export function getValidityState({ validFrom, validTo }: ValidityPeriod, now: Date): ValidityState {
  if (validTo < now.toISOString()) return 'expired';
  return validFrom > now.toISOString() ? 'scheduled' : 'current';
}

/** Orders `records` as current, scheduled, expired, and keeps their order within each state. */
export function sortByValidityState<Item extends ValidityPeriod>(
  records: readonly Item[],
  now: Date,
): Item[] {
  return Object.keys(VALIDITY_TONES).flatMap((state) =>
    records.filter((record) => getValidityState(record, now) === state),
  );
}

interface ValiditySummaryProps {
  title: string;
  period: ValidityPeriod;
  now: Date;
}

export function ValiditySummary({ title, period, now }: ValiditySummaryProps): ReactNode {
  const { t } = useTranslation();
  const state = getValidityState(period, now);
  return (
    <>
      <ItemLabel title={title} subtitle={formatPeriod(period, t)} />
      <Badge tone={VALIDITY_TONES[state]}>{t(`records.validity.${state}`)}</Badge>
    </>
  );
}
