import { decodePath, encodePath } from '@staulotse/core/geometry';
import type { Segment } from '@staulotse/core/schemas/segment';
import type { ReactNode } from 'react';
import { MapCanvas } from '../map/MapCanvas';
import type { MapColor } from '../map/mapColors';
import { SegmentLayer } from '../map/SegmentLayer';
import { PathEditor } from './PathEditor';
import type { SegmentEditorProps } from './SegmentForm';

export default function SegmentMap({ segments, formState }: SegmentEditorProps): ReactNode {
  const { initialRecord, values, openForm, setValues } = formState;

  function getSegmentColor({ id, active }: Segment): MapColor | null {
    if (id === initialRecord?.id) return null;
    if (id === values.oppositeSegmentId) return 'white';
    return active ? 'map-line' : 'control';
  }

  return (
    <MapCanvas focusGeometry={initialRecord?.geometry}>
      <SegmentLayer
        segments={segments}
        getColor={getSegmentColor}
        onSelect={initialRecord ? undefined : openForm}
      />
      {initialRecord && (
        <PathEditor
          path={decodePath(values.geometry ?? '')}
          onChange={(path) => setValues({ geometry: encodePath(path) })}
        />
      )}
    </MapCanvas>
  );
}
