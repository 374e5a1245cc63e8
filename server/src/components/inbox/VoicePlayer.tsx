import { Pause, Play } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { ADMIN_API_PATH } from '@server/lib/browser/requestApi';
import { IconButton } from '../ui/Button';

export function VoicePlayer({
  reportId,
  durationS,
}: {
  reportId: string;
  durationS: number;
}): ReactNode {
  const { t } = useTranslation();
  const audioRef = useRef<HTMLAudioElement>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionS, setPositionS] = useState(0);

  function startPlayback(): void {
    for (const otherAudio of document.querySelectorAll('audio')) otherAudio.pause();
    // After a failed download the element stays in its error state until it loads again.
    if (audioRef.current?.error) audioRef.current.load();
    audioRef.current?.play().catch((error: DOMException) => {
      // A pause during the download rejects with AbortError.
      if (error.name !== 'AbortError') toast.error(t('inbox.playbackFailed'));
    });
  }

  function seekPlayback(newPositionS: number): void {
    setPositionS(newPositionS);
    if (audioRef.current) audioRef.current.currentTime = newPositionS;
  }

  return (
    <div className="mt-0.5 mr-2 mb-1.5 flex items-center gap-3 rounded-lg bg-raised p-1 pr-3">
      <audio
        ref={audioRef}
        src={`${ADMIN_API_PATH}/reports/${reportId}/voice`}
        preload="none"
        onPlay={() => setIsPlaying(true)}
        onPause={() => setIsPlaying(false)}
        onError={() => setIsPlaying(false)}
        onTimeUpdate={(event) => setPositionS(event.currentTarget.currentTime)}
      />
      <IconButton
        variant="primary"
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'inbox.pauseVoice' : 'inbox.playVoice')}
        onClick={isPlaying ? () => audioRef.current?.pause() : startPlayback}
      />
      <input
        type="range"
        aria-label={t('inbox.playbackPosition')}
        max={durationS}
        step={0.1}
        value={positionS}
        onChange={(event) => seekPlayback(event.target.valueAsNumber)}
        className="min-w-0 grow"
      />
      <span className="text-xs whitespace-nowrap text-secondary tabular-nums">{durationS} s</span>
    </div>
  );
}
