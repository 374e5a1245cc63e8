'use client';

import { SignpostBig } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getButtonClassName } from '@server/components/ui/Button';
import { EmptyState } from '@server/components/ui/EmptyState';
import { INBOX_PATH } from '@server/lib/admin/pagePaths';

export default function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <main className="flex h-dvh">
      <EmptyState icon={SignpostBig} title={t('shell.pageNotFound')}>
        <Link href={INBOX_PATH} className={getButtonClassName('primary')}>
          {t('shell.openInbox')}
        </Link>
      </EmptyState>
    </main>
  );
}
