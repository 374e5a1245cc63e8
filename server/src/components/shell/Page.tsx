import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkload } from '@server/lib/browser/queries';
import { Banner } from '../ui/Banner';

interface PageProps {
  title: string;
  description: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, children }: PageProps): ReactNode {
  const { t } = useTranslation();
  const { data: workload, error } = useWorkload();
  const countPrefix = workload?.unreviewedReportCount ? `(${workload.unreviewedReportCount}) ` : '';
  return (
    <main className="flex min-w-0 grow flex-col gap-3 overflow-y-auto p-4 xl:px-5">
      <title>{`${countPrefix}${title} · Staulotse`}</title>
      <header className="flex items-center justify-between gap-4 pb-1">
        <div>
          <h1 className="text-xl font-bold">{title}</h1>
          <p className="text-secondary">{description}</p>
        </div>
        <div className="flex shrink-0 gap-2">{actions}</div>
      </header>
      {error && (
        <Banner tone="warning" title={t('shell.offline')}>
          {t('shell.offlineHint')}
        </Banner>
      )}
      {children}
    </main>
  );
}
