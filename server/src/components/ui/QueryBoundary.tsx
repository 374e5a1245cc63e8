import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

const SKELETON_ROW_COUNT = 6;

interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  mutate: () => unknown;
}

interface QueryBoundaryProps<Data> {
  queries: { [Name in keyof Data]: Query<Data[Name]> };
  children: (data: Data) => ReactNode;
}

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudOff} title={t('common.loadFailed')} hint={t('common.loadFailedHint')}>
      <Button onClick={onRetry}>{t('common.retry')}</Button>
    </EmptyState>
  );
}

/** Renders `children` once every query has data, and keeps them when a later reload fails. */
export function QueryBoundary<Data>({ queries, children }: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const entries = Object.entries<Query<unknown>>(queries);
  const pendingQueries = entries.map(([, query]) => query).filter(({ data }) => data === undefined);

  if (pendingQueries.length === 0) {
    return children(Object.fromEntries(entries.map(([name, { data }]) => [name, data])) as Data);
  }
  if (pendingQueries.some(({ error }) => error)) {
    return (
      <Card className="grow">
        <LoadFailure onRetry={() => pendingQueries.forEach((query) => query.mutate())} />
      </Card>
    );
  }
  return (
    <Card role="status" aria-label={t('common.loading')} className="grow gap-3 p-3">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} className="h-12 rounded-lg bg-raised motion-safe:animate-pulse" />
      ))}
    </Card>
  );
}
