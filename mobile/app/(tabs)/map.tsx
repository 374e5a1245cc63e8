import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RegionMap } from '@/components/map/RegionMap';
import { SelectionSheet } from '@/components/map/SelectionSheet';
import { TrafficList } from '@/components/map/TrafficList';
import { commonStyles } from '@/constants/theme';
import { useFeedPolling } from '@/lib/hooks/useFeed';
import { useMapContent } from '@/lib/hooks/useMapContent';
import { useServices } from '@/lib/hooks/useRuntime';
import type { MapSelection } from '@/lib/map/mapContent';

export default function MapScreen(): ReactNode {
  const { TrafficMap } = useServices();
  const content = useMapContent();
  const [selection, setSelection] = useState<MapSelection | null>(null);
  useFeedPolling();

  return (
    <View style={commonStyles.screen}>
      {TrafficMap ? (
        <RegionMap
          TrafficMap={TrafficMap}
          content={content}
          selection={selection}
          onSelect={setSelection}
        />
      ) : (
        <TrafficList content={content} onSelect={setSelection} />
      )}
      {selection && (
        <SelectionSheet content={content} selection={selection} onSelect={setSelection} />
      )}
    </View>
  );
}
