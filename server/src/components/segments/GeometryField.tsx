import { calculatePathLengthM, decodePath, encodePath } from '@staulotse/core/geometry';
import type { SegmentInput } from '@staulotse/core/schemas/admin/segment';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { TFunction } from 'i18next';
import { ArrowLeftRight, Eraser, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/Button';

function describePath(path: Coordinate[], t: TFunction): string {
  if (path.length === 0) return t('segments.geometry.empty');
  if (path.length === 1) return t('common.hotspot');
  return t('segments.geometry.section', { lengthKm: calculatePathLengthM(path) / 1000 });
}

/** Describes the line that the editor draws on the map, with the commands that change it. */
export function GeometryField(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<SegmentInput, 'geometry'>({ name: 'geometry' });
  const path = decodePath(field.value);

  function setPath(newPath: Coordinate[]): void {
    field.onChange(encodePath(newPath));
  }

  return (
    <div className="rounded-lg bg-raised px-3 pt-1.5 pb-3">
      <div className="-mr-1.5 flex items-center">
        <p className="grow font-medium">{describePath(path, t)}</p>
        <IconButton
          icon={Undo2}
          label={t('segments.geometry.removeLastPoint')}
          disabled={path.length === 0}
          onClick={() => setPath(path.slice(0, -1))}
        />
        <IconButton
          icon={ArrowLeftRight}
          label={t('segments.geometry.reverse')}
          disabled={path.length < 2}
          onClick={() => setPath(path.toReversed())}
        />
        <IconButton
          icon={Eraser}
          label={t('segments.geometry.removeAllPoints')}
          disabled={path.length === 0}
          onClick={() => setPath([])}
        />
      </div>
      <p className="text-xs text-secondary">{t('segments.geometry.hint')}</p>
      {fieldState.error && (
        <p role="alert" className="mt-1.5 text-xs text-danger">
          {t('segments.geometry.error')}
        </p>
      )}
    </div>
  );
}
