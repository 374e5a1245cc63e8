import type { DelayType } from '@staulotse/core/schemas/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DELAY_TYPE_ICONS } from '@/constants/icons';
import { Tag } from './Tag';

export function DelayTypeTag({ delayType }: { delayType: DelayType }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`common.delayTypes.${delayType}`)}
      icon={DELAY_TYPE_ICONS[delayType]}
      iconColor="delayModerate"
    />
  );
}
