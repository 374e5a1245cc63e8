import { isImageStale } from '@staulotse/core/webcamFreshness';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, radii, spacing, type ColorName } from '@/constants/theme';
import { WEBCAM_SOURCES } from '@/constants/webcamSources';
import type { LiveWebcam } from '@/lib/hooks/useLiveWebcam';
import type { FrameSize } from '@/lib/webcams/frameQuery';
import { Icon } from '../Icon';
import { Skeleton } from '../Skeleton';
import { Typography } from '../Typography';

export const THUMBNAIL_ASPECT_RATIO = 16 / 10;

interface WebcamPictureProps {
  liveWebcam: LiveWebcam;
  size: FrameSize;
  now: Date;
}

/** A thumbnail is cropped to a fixed shape. A full picture takes the shape of its image. */
export function WebcamPicture({ liveWebcam, size, now }: WebcamPictureProps): ReactNode {
  const { webcam, frame, state } = liveWebcam;
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(THUMBNAIL_ASPECT_RATIO);
  const isThumbnail = size === 'thumbnail';

  function renderImage(): ReactNode {
    if (frame) {
      // expo-image keeps the previous frame until it has decoded the next, unless it remounts.
      return (
        <Image
          source={{ uri: frame.dataUri }}
          cachePolicy="none"
          // A thumbnail is part of its card's element.
          accessible={!isThumbnail}
          accessibilityLabel={t('webcams.imageLabel')}
          onLoad={
            isThumbnail ? undefined : ({ source }) => setAspectRatio(source.width / source.height)
          }
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (state === 'loading' || state === 'live') return <Skeleton height="100%" />;
    const icon = state === 'offline' ? 'cloud-offline-outline' : 'videocam-off-outline';
    return (
      <View style={styles.icon}>
        <Icon name={icon} size={isThumbnail ? 22 : 44} color="secondaryText" />
      </View>
    );
  }

  function renderBadge(label: string, color: ColorName): ReactNode {
    return (
      <Typography
        variant="label"
        color={color}
        maxFontSizeMultiplier={isThumbnail ? 1.2 : 1.6}
        style={[styles.badge, isThumbnail && styles.thumbnailBadge]}
      >
        {label}
      </Typography>
    );
  }

  return (
    <View style={[commonStyles.card, styles.picture, { aspectRatio }]}>
      <View style={[StyleSheet.absoluteFill, styles.image]}>{renderImage()}</View>
      <View aria-live="polite" style={styles.warnings}>
        {state === 'unavailable' && renderBadge(t('webcams.unavailable'), 'danger')}
        {frame &&
          isImageStale(frame.takenAt, now) &&
          renderBadge(t('webcams.stale'), 'delayModerate')}
      </View>
      {isThumbnail && frame && webcam?.source && (
        <View style={styles.source}>
          {renderBadge(WEBCAM_SOURCES[webcam.source].shortName, 'primaryText')}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A new frame must not replace the target of a touch in progress.
  picture: { backgroundColor: colors.surfaceRaised, pointerEvents: 'none' },
  image: { alignItems: 'center', justifyContent: 'center' },
  // Clears a warning that wraps to two lines.
  icon: { marginTop: spacing.extraLarge },
  warnings: { position: 'absolute', top: 6, left: 6, right: 6, alignItems: 'flex-start', gap: 2 },
  source: { position: 'absolute', right: 6, bottom: 6 },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  thumbnailBadge: { fontSize: 11, lineHeight: 13, paddingHorizontal: 5, paddingVertical: 2 },
});
