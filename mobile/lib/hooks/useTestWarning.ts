import { useRuntime } from './useRuntime';

/** Returns a function that plays the tone and a sample sentence, even with the drive sound off. */
export function useTestWarning(): () => void {
  const { services, i18n, userData } = useRuntime();
  return () => {
    const distanceM = userData.getState().settings.hazardDistanceM;
    void services.hazardAudioPlayer.playAnnouncement({
      text: i18n.t('drive.speech.test', { distanceM }),
      language: i18n.language,
      hasTone: true,
    });
  };
}
