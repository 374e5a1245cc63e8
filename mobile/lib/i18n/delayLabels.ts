import type { TFunction } from 'i18next';

/** `delayMin` is absent for a segment without a fresh status. */
export function formatDelay(delayMin: number | null | undefined, t: TFunction): string {
  return typeof delayMin === 'number'
    ? t('common.minutes', { minutes: delayMin })
    : t('common.noCurrentData');
}
