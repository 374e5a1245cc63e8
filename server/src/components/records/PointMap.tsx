import { encodePath } from '@staulotse/core/geometry';
import { hazardSpotInputSchema } from '@staulotse/core/schemas/admin/records';
import { coordinateSchema, type Coordinate } from '@staulotse/core/schemas/common';
import type { Segment } from '@staulotse/core/schemas/segment';
import { Navigation2, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Circle } from 'react-leaflet';
import { MapCanvas } from '../map/MapCanvas';
import { MapClickListener } from '../map/MapClickListener';
import { resolveMapColor } from '../map/mapColors';
import { MapMarker, Pin } from '../map/MapMarker';
import { SegmentLayer } from '../map/SegmentLayer';

/** What the map can draw of a record, or of a form's values, which may be incomplete. */
const drawablePointSchema = coordinateSchema.extend({
  radiusM: hazardSpotInputSchema.shape.radiusM.catch(0),
  bearingDeg: hazardSpotInputSchema.shape.bearingDeg.catch(null),
});

interface PointMarkerProps {
  values: unknown;
  icon: LucideIcon;
  label?: string;
  onClick?: () => void;
  onMove?: (position: Coordinate) => void;
}

function PointMarker({ values, icon: Icon, label, onClick, onMove }: PointMarkerProps): ReactNode {
  const point = drawablePointSchema.safeParse(values).data;
  if (!point) return null;
  const isEdited = onMove !== undefined;
  const circleStyle = { color: resolveMapColor(isEdited ? 'accent' : 'warning'), weight: 1 };
  return (
    <>
      {point.radiusM > 0 && (
        <Circle
          center={point}
          radius={point.radiusM}
          pathOptions={circleStyle}
          interactive={false}
        />
      )}
      <MapMarker
        position={point}
        label={label}
        zIndexOffset={isEdited ? 1000 : 0}
        onClick={onClick}
        onMove={onMove}
      >
        <Pin isSelected={isEdited}>
          <Icon />
        </Pin>
        {point.bearingDeg !== null && (
          <div className="absolute -inset-3" style={{ rotate: `${point.bearingDeg}deg` }}>
            <Navigation2 className="mx-auto fill-white text-white" />
          </div>
        )}
      </MapMarker>
    </>
  );
}

interface PointMapProps {
  icon: LucideIcon;
  segments: Segment[];
  points: { record: Coordinate & { id: string }; label: string; onSelect: () => void }[];
  /** The state of `useRecordForm`. While the form is open, a click or a drag sets its position. */
  formState: {
    initialRecord: { id?: string } | null;
    values: object;
    setValues: (position: Coordinate) => void;
  };
}

export default function PointMap({ icon, segments, points, formState }: PointMapProps): ReactNode {
  const { initialRecord, values, setValues } = formState;
  const initialPosition = coordinateSchema.safeParse(initialRecord).data;
  const otherPoints = points.filter(({ record }) => record.id !== initialRecord?.id);
  return (
    <MapCanvas focusGeometry={initialPosition && encodePath([initialPosition])}>
      <SegmentLayer segments={segments} />
      {otherPoints.map(({ record, label, onSelect }) => (
        <PointMarker
          key={record.id}
          values={record}
          icon={icon}
          label={label}
          onClick={initialRecord ? undefined : onSelect}
        />
      ))}
      {initialRecord && (
        <>
          <MapClickListener onClick={setValues} />
          <PointMarker values={values} icon={icon} onMove={setValues} />
        </>
      )}
    </MapCanvas>
  );
}
