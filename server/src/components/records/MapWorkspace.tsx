import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';

/** A panel for a list or a form, beside a map. */
export function MapWorkspace({
  map,
  children,
}: {
  map: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="flex min-h-0 grow gap-3">
      <Card className="w-[55%] max-w-108 shrink-0">{children}</Card>
      <Card aria-label={t('common.map')} className="grow">
        {map}
      </Card>
    </div>
  );
}
