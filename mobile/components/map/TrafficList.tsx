import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { commonStyles } from '@/constants/theme';
import { useFeedState } from '@/lib/hooks/useFeed';
import { LAYER_ICONS, type MapContent, type MapSelection } from '@/lib/map/mapContent';
import { openWebcamGrid } from '@/lib/webcams/navigation';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { FeedBoundary } from '../FeedBoundary';
import { OfflineBanner } from '../OfflineBanner';
import { ScreenHeader } from '../ScreenHeader';
import { SegmentDelayRow } from '../SegmentDelayRow';
import { Touchable } from '../Touchable';
import { Widget } from '../widgets/Widget';
import { LinkRow } from './LinkRow';

interface TrafficListProps {
  content: MapContent;
  onSelect: (selection: MapSelection) => void;
}

/** The map's layers as lists, for a build without a Google Maps key. */
export function TrafficList({ content, onSelect }: TrafficListProps): ReactNode {
  const { t } = useTranslation();
  const { freshness } = useFeedState('statuses');

  function renderSpots(
    layer: 'speedChecks' | 'hazards',
    spots: { id: string; label: string }[],
  ): ReactNode {
    if (spots.length === 0) return null;
    return (
      <Widget icon={LAYER_ICONS[layer]} title={t(`map.layers.${layer}`)}>
        {spots.map(({ id, label }) => (
          <LinkRow
            key={id}
            icon="location-outline"
            label={label}
            onPress={() => onSelect({ layer, id })}
          />
        ))}
      </Widget>
    );
  }

  return (
    <>
      <ScreenHeader title={t('common.tabs.map')} />
      <ScrollView contentContainerStyle={commonStyles.screenContent}>
        <OfflineBanner />
        <Banner icon="map-outline" iconColor="accent" text={t('map.unavailable')} />
        <Button icon="grid-outline" label={t('map.allWebcams')} onPress={openWebcamGrid} />
        <Widget icon={LAYER_ICONS.delays} title={t('map.layers.delays')} freshness={freshness}>
          <FeedBoundary feedName="statuses">
            {content.delays.map(({ segment, status }) => (
              <Touchable
                key={segment.id}
                onPress={() => onSelect({ layer: 'delays', id: segment.id })}
              >
                <SegmentDelayRow
                  segment={segment}
                  delayMin={status.delayMin}
                  delayType={status.delayType}
                  showsDetails
                  accessible={false}
                />
              </Touchable>
            ))}
            {content.delays.length === 0 && (
              <EmptyState
                icon="car-outline"
                title={t('map.noDelaysTitle')}
                hint={t('map.noDelaysHint')}
              />
            )}
          </FeedBoundary>
        </Widget>
        {renderSpots(
          'speedChecks',
          content.speedChecks.map(({ id, roadName }) => ({ id, label: roadName })),
        )}
        {renderSpots(
          'hazards',
          content.hazards.map(({ id, description }) => ({ id, label: description })),
        )}
      </ScrollView>
    </>
  );
}
