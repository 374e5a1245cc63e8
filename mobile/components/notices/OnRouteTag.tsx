import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTE_ICON } from '@/constants/icons';
import { Tag } from '../Tag';

export function OnRouteTag(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag label={t('week.notices.onRoute')} icon={ROUTE_ICON} iconColor="accent" color="accent" />
  );
}
