import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/constants/theme';
import type { Freshness } from '@/lib/hooks/useFeed';
import { Tag } from './Tag';

const DOT_COLORS: Record<Freshness, ColorName> = {
  live: 'delayNone',
  loading: 'delayUnknown',
  stale: 'delayUnknown',
  offline: 'delayModerate',
};

export function FreshnessPill({ freshness }: { freshness: Freshness }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`common.freshness.${freshness}`)}
      color="secondaryText"
      icon="ellipse"
      iconSize={7}
      iconColor={DOT_COLORS[freshness]}
    />
  );
}
