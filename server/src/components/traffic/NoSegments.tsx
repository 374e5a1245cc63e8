import { Route } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getButtonClassName } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoSegments(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Route} title={t('segments.empty')} hint={t('segments.emptyHint')}>
      <Link href="/admin/segments" className={getButtonClassName('primary')}>
        {t('segments.setUp')}
      </Link>
    </EmptyState>
  );
}
