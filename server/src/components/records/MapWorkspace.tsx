import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';

/** A panel for a list or a form, beside a map or, on an upright tablet, above it. */
export function MapWorkspace({
  map,
  children,
}: {
  map: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="flex min-h-0 grow gap-3 portrait:flex-col">
      <Card className="portrait:flex-3 landscape:w-[55%] landscape:max-w-108">{children}</Card>
      <Card aria-label={t('common.map')} className="flex-2">
        {map}
      </Card>
    </div>
  );
}
