import { MAX_FAVOURITE_COUNT } from '@staulotse/core/schemas/webcam';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POLLING_INTERVALS_MS } from '@/constants/polling';
import { colors, commonStyles, radii } from '@/constants/theme';
import { WEBCAM_SOURCES } from '@/constants/webcamSources';
import { useFavourite, useFavouriteWebcamIds } from '@/lib/hooks/useFavourite';
import { useLiveWebcam } from '@/lib/hooks/useLiveWebcam';
import { useNow } from '@/lib/hooks/useNow';
import { formatImageAge, formatImageTime } from '@/lib/i18n/webcamLabels';
import { EmptyState } from '../EmptyState';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { OfflineBanner } from '../OfflineBanner';
import { Typography } from '../Typography';
import { WebcamMap } from './WebcamMap';
import { WebcamPicture } from './WebcamPicture';

function FactRow({
  icon,
  title,
  caption,
}: {
  icon: IconName;
  title: string;
  caption: string;
}): ReactNode {
  return (
    <View accessible style={[commonStyles.listRow, commonStyles.topSeparator]}>
      <Icon name={icon} color="secondaryText" />
      <View style={commonStyles.fill}>
        <Typography style={styles.factTitle}>{title}</Typography>
        <Typography variant="caption" color="secondaryText">
          {caption}
        </Typography>
      </View>
    </View>
  );
}

export function WebcamDetails({ webcamId }: { webcamId: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const favouriteCount = useFavouriteWebcamIds().length;
  const { isFavourite, toggleFavourite } = useFavourite(webcamId);
  const liveWebcam = useLiveWebcam(webcamId, 'full', POLLING_INTERVALS_MS.webcamFrame);
  const { webcam, frame, state } = liveWebcam;
  const favouriteAction = {
    label: t(isFavourite ? 'webcams.removeFavourite' : 'webcams.addFavourite'),
    onPress: toggleFavourite,
  };

  if (state === 'removed') {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t('webcams.removed')}
        hint={t('webcams.removedHint')}
        action={isFavourite ? favouriteAction : undefined}
      />
    );
  }

  const isAtLimit = !isFavourite && favouriteCount === MAX_FAVOURITE_COUNT;
  return (
    <>
      {state === 'offline' && <OfflineBanner />}
      <WebcamPicture liveWebcam={liveWebcam} size="full" now={now} />
      {webcam && (
        <View style={commonStyles.card}>
          <View style={commonStyles.listRow}>
            <Typography role="heading" variant="title" style={commonStyles.fill}>
              {webcam.name}
            </Typography>
            <IconButton
              icon={isFavourite ? 'star' : 'star-outline'}
              color="accent"
              {...favouriteAction}
              style={styles.star}
            />
          </View>
          {frame && (
            <FactRow
              icon="time-outline"
              title={t('webcams.imageTime', { time: formatImageTime(frame.takenAt, now) })}
              caption={formatImageAge(frame.takenAt, now, t)}
            />
          )}
          {webcam.source && (
            <FactRow
              icon="videocam-outline"
              title={t(`webcams.sources.${webcam.source}`)}
              caption={WEBCAM_SOURCES[webcam.source].credit}
            />
          )}
          <FactRow
            icon="home-outline"
            title={t('webcams.favouriteCount', { favouriteCount, maxCount: MAX_FAVOURITE_COUNT })}
            caption={t(isAtLimit ? 'webcams.limitHint' : 'webcams.favouriteHint')}
          />
        </View>
      )}
      {webcam && <WebcamMap lat={webcam.lat} lng={webcam.lng} />}
    </>
  );
}

const styles = StyleSheet.create({
  star: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  factTitle: { fontVariant: ['tabular-nums'] },
});
