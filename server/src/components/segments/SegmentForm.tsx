import { decodePath, encodePath } from '@staulotse/core/geometry';
import { segmentInputSchema, type SegmentInput } from '@staulotse/core/schemas/admin/segment';
import type { Segment } from '@staulotse/core/schemas/segment';
import { CopyPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordFormState } from '@server/lib/browser/useRecordForm';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { RecordForm } from '../records/RecordForm';
import { SegmentPicker } from '../traffic/SegmentPicker';
import { Button } from '../ui/Button';
import { GeometryField } from './GeometryField';

const NAME_SEPARATOR_PATTERN = /( [–-] )/;

export interface SegmentEditorProps {
  segments: Segment[];
  formState: RecordFormState<SegmentInput>;
}

/** Reverses the line, and a name of the form "From – To". The editor names the direction. */
function createOppositeInput({ id, name, road, geometry, hazard }: Segment): SegmentInput {
  return {
    name: name.split(NAME_SEPARATOR_PATTERN).reverse().join(''),
    road,
    direction: null,
    geometry: encodePath(decodePath(geometry).reverse()),
    oppositeSegmentId: id,
    hazard,
    active: true,
  };
}

export function SegmentForm({ segments, formState }: SegmentEditorProps): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'segments' });
  const { initialRecord, values, hasChanges, setValues, openForm } = formState;
  const { name, road, direction } = segmentInputSchema.shape;
  const storedSegment = segments.find(({ id }) => id === initialRecord?.id);

  return (
    <RecordForm
      state={formState}
      createTitle={t('create')}
      editTitle={t('edit')}
      conflictMessage={t('duplicate')}
      isRemovable={false}
    >
      <GeometryField />
      <TextField name="name" label={t('name')} schema={name} autoFocus />
      <div className="grid grid-cols-[2fr_3fr] gap-3">
        <TextField name="road" label={t('road')} schema={road.unwrap().unwrap()} />
        <TextField name="direction" label={t('direction')} schema={direction.unwrap().unwrap()} />
      </div>
      <SegmentPicker
        label={t('opposite')}
        hint={t('oppositeHint')}
        segments={segments.filter((segment) => segment !== storedSegment)}
        selectedIds={values.oppositeSegmentId ? [values.oppositeSegmentId] : []}
        onChange={([id]) => setValues({ oppositeSegmentId: id ?? null })}
      />
      {storedSegment?.oppositeSegmentId === null && !hasChanges && (
        <Button icon={CopyPlus} onClick={() => openForm(createOppositeInput(storedSegment))}>
          {t('createOpposite')}
        </Button>
      )}
      <SwitchField name="hazard" label={t('hazard')} hint={t('hazardHint')} />
      <SwitchField name="active" label={t('active')} hint={t('activeHint')} />
    </RecordForm>
  );
}
