import { SearchX, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <div className="m-auto flex max-w-sm flex-col items-center gap-2 p-6 text-center">
      <span className="mb-1 grid size-12 place-items-center rounded-full bg-raised text-accent">
        <Icon className="size-5" />
      </span>
      <h2 className="text-base font-semibold">{title}</h2>
      {hint && <p className="text-secondary">{hint}</p>}
      {children && <div className="mt-2">{children}</div>}
    </div>
  );
}

export function NoMatches(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
  );
}
