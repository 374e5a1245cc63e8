import { isInsideBounds } from '@staulotse/core/geometry';
import { REGION_BOUNDS } from '@staulotse/core/region';
import { coordinateSchema } from '@staulotse/core/schemas/common';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { NumberField } from './NumberField';

export function PositionFields(): ReactNode {
  const { t } = useTranslation();
  const { lat, lng } = coordinateSchema.shape;
  const position = coordinateSchema.safeParse(useWatch()).data;
  const isOutsideRegion = position !== undefined && !isInsideBounds(position, REGION_BOUNDS);
  return (
    <>
      <Banner tone={isOutsideRegion ? 'warning' : 'accent'}>
        {t(isOutsideRegion ? 'records.outsideRegion' : 'records.positionHint')}
      </Banner>
      <div className="grid grid-cols-2 gap-3">
        <NumberField name="lat" label={t('records.latitude')} schema={lat} unit="°" />
        <NumberField name="lng" label={t('records.longitude')} schema={lng} unit="°" />
      </div>
    </>
  );
}
