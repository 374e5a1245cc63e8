import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import type { FeedName } from '@/lib/api/feeds';
import { useFeedState } from '@/lib/hooks/useFeed';
import { LAYER_ICONS, MAP_LAYERS, type MapContent, type MapLayer } from '@/lib/map/mapContent';
import { Chip } from '../Chip';

const LAYER_FEED_NAMES: Record<MapLayer, FeedName> = {
  webcams: 'webcams',
  delays: 'statuses',
  speedChecks: 'speedchecks',
  hazards: 'hazards',
};

interface LayerChipsProps {
  content: MapContent;
  visibleLayers: readonly MapLayer[];
  onToggle: (layer: MapLayer) => void;
}

function LayerChip({
  layer,
  content,
  visibleLayers,
  onToggle,
}: LayerChipsProps & { layer: MapLayer }): ReactNode {
  const { t } = useTranslation();
  const { confirmedAt } = useFeedState(LAYER_FEED_NAMES[layer]);
  return (
    <Chip
      role="checkbox"
      label={t(`map.layers.${layer}`)}
      icon={LAYER_ICONS[layer]}
      // Before the feed has loaded, a count of 0 would read as "no delays".
      count={confirmedAt ? content[layer].length : undefined}
      isSelected={visibleLayers.includes(layer)}
      onPress={() => onToggle(layer)}
    />
  );
}

export function LayerChips(props: LayerChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {MAP_LAYERS.map((layer) => (
        <LayerChip key={layer} layer={layer} {...props} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.small, paddingHorizontal: spacing.large },
});
