import { calculateMaxRecordingMs } from '@staulotse/core/reportLimits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCountdownMs } from '@/lib/hooks/useCountdown';
import { usePermission } from '@/lib/hooks/usePermission';
import { getRemainingMs, type Countdown } from '@/lib/reports/countdown';
import type { VoiceDraft } from '@/lib/reports/voiceDraft';
import { showToast } from '@/lib/toast';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Touchable } from '../Touchable';
import { VoiceControls } from './VoiceControls';

interface VoiceFieldProps {
  voiceDraft: VoiceDraft;
  detailsWindow: Countdown;
  disabled: boolean;
}

export function VoiceField({ voiceDraft, detailsWindow, disabled }: VoiceFieldProps): ReactNode {
  const { t } = useTranslation();
  const permission = usePermission('voiceRecorder');
  // After a first refusal, Android's permission is still `requestable`.
  const [wasRefused, setWasRefused] = useState(false);
  const { activity, recording } = useStore(voiceDraft.store);
  const remainingWindowMs = useCountdownMs(detailsWindow);

  async function startRecording(): Promise<void> {
    if ((await permission.requestPermission()) !== 'granted') return setWasRefused(true);
    // The window keeps running during the system prompt.
    const maxDurationMs = calculateMaxRecordingMs(getRemainingMs(detailsWindow, Date.now()));
    await voiceDraft
      .recordVoice(maxDurationMs)
      .catch(() => showToast(t('report.voice.failed'), 'error'));
  }

  if (recording || activity === 'recording') {
    return <VoiceControls voiceDraft={voiceDraft} disabled={disabled} />;
  }
  if (permission.state === 'blocked' || (wasRefused && permission.state !== 'granted')) {
    return (
      <Touchable aria-label={t('report.voice.denied')} onPress={permission.requestOrOpenSettings}>
        <Banner
          accessible={false}
          icon="mic-off-outline"
          iconColor="accent"
          text={t('report.voice.denied')}
        />
      </Touchable>
    );
  }
  if (activity === 'idle' && calculateMaxRecordingMs(remainingWindowMs) === 0) {
    return (
      <Banner icon="time-outline" iconColor="secondaryText" text={t('report.voice.tooLate')} />
    );
  }
  return (
    <Button
      variant="secondary"
      icon="mic-outline"
      label={t('report.voice.record')}
      disabled={disabled}
      isBusy={activity === 'busy'}
      onPress={startRecording}
    />
  );
}
