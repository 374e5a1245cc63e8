import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, commonStyles, radii, spacing } from '@/constants/theme';
import { useCountdownMs } from '@/lib/hooks/useCountdown';
import { formatDuration } from '@/lib/reports/countdown';
import type { VoiceDraft } from '@/lib/reports/voiceDraft';
import { IconButton } from '../IconButton';
import { Typography } from '../Typography';

interface VoiceControlsProps {
  voiceDraft: VoiceDraft;
  disabled: boolean;
}

/** The progress and the buttons of a running or finished recording. */
export function VoiceControls({ voiceDraft, disabled }: VoiceControlsProps): ReactNode {
  const { t } = useTranslation();
  const { activity, countdown, recording } = useStore(voiceDraft.store);
  const remainingMs = useCountdownMs(countdown);
  const isRecording = activity === 'recording';
  const totalMs = countdown?.durationMs ?? recording?.durationMs ?? 0;
  const elapsedMs = Math.max(0, totalMs - remainingMs);
  const progressPercent = countdown ? (100 * elapsedMs) / totalMs : 0;
  const color = isRecording ? 'danger' : 'accent';

  return (
    <View style={[commonStyles.card, commonStyles.row, styles.controls]}>
      {countdown ? (
        <IconButton
          icon="stop-circle"
          color={color}
          label={isRecording ? t('report.voice.stopRecording') : t('report.voice.stopPlayback')}
          onPress={voiceDraft.stopAudio}
        />
      ) : (
        <IconButton
          icon="play-outline"
          color={color}
          label={t('report.voice.play')}
          disabled={disabled}
          onPress={voiceDraft.playRecording}
        />
      )}
      <View style={styles.track}>
        <View style={{ width: `${progressPercent}%`, backgroundColor: colors[color] }} />
      </View>
      <Typography variant="label" maxFontSizeMultiplier={1.4} style={styles.time}>
        {formatDuration(elapsedMs)}
        {isRecording && ` / ${formatDuration(totalMs)}`}
      </Typography>
      <IconButton
        icon="trash-outline"
        label={t('report.voice.discard')}
        disabled={disabled}
        onPress={voiceDraft.discardRecording}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: 50, gap: spacing.tiny, backgroundColor: colors.surfaceRaised },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 4,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.controlTrack,
  },
  time: { marginLeft: spacing.small, fontVariant: ['tabular-nums'] },
});
