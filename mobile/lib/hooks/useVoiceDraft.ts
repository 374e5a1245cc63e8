import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { combineSubscriptions } from '../lifecycle';
import { createVoiceDraft, type VoiceDraft } from '../reports/voiceDraft';
import type { VoiceRecording } from '../services/voiceRecorder';
import { useRuntime } from './useRuntime';

/** The draft stops its audio when the user leaves the screen or the app. */
export function useVoiceDraft(initialRecording: VoiceRecording | undefined): VoiceDraft {
  const { services, reportQueue } = useRuntime();
  const [voiceDraft] = useState(() => createVoiceDraft(services.voiceRecorder, initialRecording));

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = focusManager.subscribe((isInForeground) => {
        if (!isInForeground) voiceDraft.stopAudio();
      });
      return combineSubscriptions(unsubscribe, voiceDraft.stopAudio);
    }, [voiceDraft]),
  );
  useEffect(
    () => () => void voiceDraft.stopAudio().then(reportQueue.deleteExpiredRecordings),
    [voiceDraft, reportQueue],
  );

  return voiceDraft;
}
