import { isImageStale } from '@staulotse/core/webcamFreshness';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, spacing, textStyles } from '@/constants/theme';
import { useFavourite } from '@/lib/hooks/useFavourite';
import { useLiveWebcam } from '@/lib/hooks/useLiveWebcam';
import { useNow } from '@/lib/hooks/useNow';
import { formatImageAge } from '@/lib/i18n/webcamLabels';
import { openWebcam } from '@/lib/webcams/navigation';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { THUMBNAIL_ASPECT_RATIO, WebcamPicture } from './WebcamPicture';

const NAME_LINE_COUNT = 2;
const MAX_FONT_SCALE = 1.5;

/** Returns the height of a card with the longest name. */
export function calculateCardHeight(width: number, fontScale: number): number {
  const textHeight = (NAME_LINE_COUNT + 1) * textStyles.caption.lineHeight;
  const scaledTextHeight = textHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return Math.ceil(width / THUMBNAIL_ASPECT_RATIO + 2 * spacing.tiny + scaledTextHeight);
}

interface WebcamCardProps {
  webcamId: string;
  /** Null while the card is out of view. */
  pollingIntervalMs: number | null;
}

export const WebcamCard = memo(function WebcamCard(props: WebcamCardProps): ReactNode {
  const { webcamId, pollingIntervalMs } = props;
  const { t } = useTranslation();
  const now = useNow();
  const { isFavourite, toggleFavourite } = useFavourite(webcamId);
  const liveWebcam = useLiveWebcam(webcamId, 'thumbnail', pollingIntervalMs);
  const { webcam, frame, state } = liveWebcam;
  const name = webcam?.name ?? t('webcams.detailTitle');
  const title = (
    <Typography
      variant="caption"
      style={styles.name}
      numberOfLines={NAME_LINE_COUNT}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {name}
    </Typography>
  );

  if (state === 'removed') {
    return (
      <View style={styles.card}>
        <View style={[commonStyles.card, styles.removedTile]}>
          <Typography variant="caption" maxFontSizeMultiplier={1.1}>
            {t('webcams.removed')}
          </Typography>
          {isFavourite && (
            <Touchable aria-label={`${t('webcams.remove')} ${name}`} onPress={toggleFavourite}>
              <Typography variant="label" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t('webcams.remove')}
              </Typography>
            </Touchable>
          )}
        </View>
        {title}
      </View>
    );
  }

  const age = frame && formatImageAge(frame.takenAt, now, t);
  const spokenDetails = [
    state === 'unavailable' && t('webcams.unavailable'),
    frame && isImageStale(frame.takenAt, now) && t('webcams.stale'),
    age,
    isFavourite && t('webcams.favourite'),
  ];
  return (
    <Touchable
      aria-label={name}
      accessibilityValue={{ text: spokenDetails.filter(Boolean).join(', ') }}
      onPress={() => openWebcam(webcamId)}
      style={styles.card}
    >
      <WebcamPicture liveWebcam={liveWebcam} size="thumbnail" now={now} />
      {title}
      <View style={styles.details}>
        {isFavourite && <Icon name="star" size={12} color="accent" />}
        <Typography
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={commonStyles.shrink}
        >
          {age ?? t(state === 'loading' ? 'common.freshness.loading' : 'webcams.noImage')}
        </Typography>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
  name: { fontWeight: '600' },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  removedTile: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.medium,
    backgroundColor: colors.surfaceRaised,
  },
});
