import type { FreshStatusIndex } from '@staulotse/core/delay';
import { encodePath } from '@staulotse/core/geometry';
import { getReportCoordinate, type ReportGroup } from '@staulotse/core/reportGroups';
import { MAX_LISTED_REPORT_COUNT } from '@staulotse/core/schemas/admin/report';
import type { Coordinate } from '@staulotse/core/schemas/common';
import type { Segment } from '@staulotse/core/schemas/segment';
import { formatSegmentTitle } from '@staulotse/core/segmentName';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CircleMarker } from 'react-leaflet';
import { MapCanvas } from '../map/MapCanvas';
import { resolveMapColor, type MapColor } from '../map/mapColors';
import { MapMarker, Pin } from '../map/MapMarker';
import { mergeGeometries } from '../map/mergeGeometries';
import { SegmentLayer } from '../map/SegmentLayer';
import { getDelayTone } from '../ui/tones';

// More pins would cover the network. The reports of the older groups still have their dots.
const MAX_PIN_COUNT = 40;
const PIN_HEIGHT_PX = 32;

interface GroupLayerProps {
  group: ReportGroup;
  isSelected: boolean;
  onSelect: (groupKey: string) => void;
}

function listCoordinates({ reports }: ReportGroup): Coordinate[] {
  return reports.flatMap((report) => getReportCoordinate(report) ?? []);
}

type ReportDotProps = Coordinate & Omit<GroupLayerProps, 'group'> & { groupKey: string };

const ReportDot = memo(function ReportDot({
  lat,
  lng,
  groupKey,
  isSelected,
  onSelect,
}: ReportDotProps): ReactNode {
  return (
    <CircleMarker
      center={{ lat, lng }}
      radius={isSelected ? 4 : 3}
      pathOptions={{
        color: resolveMapColor('white'),
        stroke: false,
        fillOpacity: isSelected ? 1 : 0.7,
      }}
      eventHandlers={{ click: () => onSelect(groupKey) }}
    />
  );
});

/** Shows the number of reports at the group's newest location. */
function GroupPin({ group, isSelected, onSelect }: GroupLayerProps): ReactNode {
  const { t } = useTranslation();
  const position = getReportCoordinate(group.reports[0]);
  if (!position) return null;
  // Leaflet adds the offset to the marker's y coordinate. Larger groups cover smaller ones.
  const zIndexRank = isSelected ? MAX_LISTED_REPORT_COUNT : group.reports.length;
  return (
    <MapMarker
      position={position}
      label={group.segment ? formatSegmentTitle(group.segment) : t('inbox.unmatched')}
      zIndexOffset={zIndexRank * PIN_HEIGHT_PX}
      onClick={() => onSelect(group.key)}
    >
      <Pin isSelected={isSelected}>{group.reports.length}</Pin>
    </MapMarker>
  );
}

interface InboxMapProps {
  groups: ReportGroup[];
  selectedGroup: ReportGroup | undefined;
  segments: Segment[];
  freshStatuses: FreshStatusIndex;
  onSelect: (groupKey: string) => void;
}

export default function InboxMap(props: InboxMapProps): ReactNode {
  const { groups, selectedGroup, segments, freshStatuses, onSelect } = props;
  const pinnedGroups = groups.filter(
    (group, index) => index < MAX_PIN_COUNT || group === selectedGroup,
  );
  const networkGeometry = useMemo(
    () => mergeGeometries(segments.filter(({ active }) => active)),
    [segments],
  );
  const groupGeometry =
    selectedGroup &&
    (selectedGroup.segment?.geometry ?? encodePath(listCoordinates(selectedGroup)));

  function getSegmentColor({ id, active }: Segment): MapColor | null {
    if (!active) return null;
    if (id === selectedGroup?.segment?.id) return 'accent';
    return getDelayTone(freshStatuses.get(id)?.delayMin ?? null);
  }

  return (
    <MapCanvas focusGeometry={groupGeometry ?? networkGeometry}>
      <SegmentLayer segments={segments} getColor={getSegmentColor} />
      {groups.flatMap((group) =>
        group.reports.map((report) => {
          const coordinate = getReportCoordinate(report);
          return (
            coordinate && (
              <ReportDot
                key={report.id}
                {...coordinate}
                groupKey={group.key}
                isSelected={group === selectedGroup}
                onSelect={onSelect}
              />
            )
          );
        }),
      )}
      {pinnedGroups.map((group) => (
        <GroupPin
          key={group.key}
          group={group}
          isSelected={group === selectedGroup}
          onSelect={onSelect}
        />
      ))}
    </MapCanvas>
  );
}
