import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { combineSubscriptions } from '../lifecycle';
import { createVoiceDraft, type VoiceDraft } from '../reports/voiceDraft';
import { useServices } from './useRuntime';

/** The draft stops its audio when the user leaves the screen or the app, and is deleted on unmount. */
export function useVoiceDraft(): VoiceDraft {
  const { voiceRecorder } = useServices();
  const voiceDraft = useMemo(() => createVoiceDraft(voiceRecorder), [voiceRecorder]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = focusManager.subscribe((isInForeground) => {
        if (!isInForeground) voiceDraft.stopAudio();
      });
      return combineSubscriptions(unsubscribe, voiceDraft.stopAudio);
    }, [voiceDraft]),
  );
  useEffect(() => () => void voiceDraft.discardRecording(), [voiceDraft]);

  return voiceDraft;
}
