import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { commonStyles } from '@/constants/theme';
import { useFavouriteWebcamIds } from '@/lib/hooks/useFavourite';
import { useFeedState } from '@/lib/hooks/useFeed';
import { useOfflineFramePruning } from '@/lib/hooks/useOfflineFrame';
import { EmptyState } from '../EmptyState';
import { Touchable } from '../Touchable';
import { WebcamCarousel } from '../webcams/WebcamCarousel';
import { Widget } from './Widget';

export function FavouriteWebcamsWidget(): ReactNode {
  const { t } = useTranslation();
  const { freshness } = useFeedState('webcams');
  const webcamIds = useFavouriteWebcamIds();
  const hasFavourites = webcamIds.length > 0;
  useOfflineFramePruning();

  return (
    <Widget
      icon="star-outline"
      title={t('webcams.favourites')}
      freshness={hasFavourites ? freshness : undefined}
    >
      {hasFavourites ? (
        <WebcamCarousel webcamIds={webcamIds} />
      ) : (
        <Touchable onPress={() => router.navigate('/map')} style={commonStyles.topSeparator}>
          <EmptyState icon="videocam-outline" title={t('webcams.noFavourites')} />
        </Touchable>
      )}
    </Widget>
  );
}
