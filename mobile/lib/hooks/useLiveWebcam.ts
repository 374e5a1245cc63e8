import type { Webcam } from '@staulotse/core/schemas/webcam';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createFrameQuery, type Frame, type FrameSize } from '../webcams/frameQuery';
import { useFavourite } from './useFavourite';
import { useFeedRows } from './useFeed';
import { useIsOnline } from './useIsOnline';
import { useOfflineFrame } from './useOfflineFrame';
import { useRuntime } from './useRuntime';

type WebcamState = 'loading' | 'live' | 'offline' | 'unavailable' | 'removed';

export interface LiveWebcam {
  /** Undefined for a camera that neither the feed nor the server has described yet. */
  webcam: Webcam | undefined;
  /** The newest frame that the phone has, in any size. */
  frame: Frame | null;
  state: WebcamState;
}

/** Of frames with the same time, the first one wins. */
function findNewestFrame(frames: (Frame | null)[]): Frame | null {
  return frames.reduce((newestFrame, frame) =>
    frame && (!newestFrame || frame.takenAt > newestFrame.takenAt) ? frame : newestFrame,
  );
}

/**
 * Polls a camera every `intervalMs` while the screen is visible, the app is in the foreground and
 * the phone is online. An `intervalMs` of null stops the polling.
 */
export function useLiveWebcam(
  webcamId: string,
  size: FrameSize,
  intervalMs: number | null,
): LiveWebcam {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const { isFavourite } = useFavourite(webcamId);
  const listedWebcam = useFeedRows('webcams').find(({ id }) => id === webcamId);
  const canLoad = isOnline && listedWebcam?.active !== false;
  const isPolling = useIsFocused() && canLoad && intervalMs !== null;
  const pollingOptions = isPolling ? { enabled: true, refetchInterval: intervalMs } : {};

  const fullQuery = useQuery({
    ...createFrameQuery(runtime, webcamId, 'full'),
    enabled: false,
    ...(size === 'full' && pollingOptions),
  });
  const thumbnailQuery = useQuery({
    ...createFrameQuery(runtime, webcamId, 'thumbnail'),
    // A favourite that is out of view loads once, so that it has a picture offline.
    enabled: ({ state }) => canLoad && isFavourite && state.data === undefined,
    ...(size === 'thumbnail' && pollingOptions),
  });
  const thumbnail = thumbnailQuery.data?.frame ?? null;
  const offlineFrame = useOfflineFrame(webcamId, thumbnail);
  const { data, dataUpdatedAt, errorUpdatedAt } = size === 'full' ? fullQuery : thumbnailQuery;

  function getState(): WebcamState {
    if (listedWebcam?.active === false || data?.webcam === null) return 'removed';
    if (!isOnline) return 'offline';
    if (errorUpdatedAt > dataUpdatedAt) return 'unavailable';
    if (!data) return 'loading';
    return data.webcam.isSourceAvailable ? 'live' : 'unavailable';
  }

  return {
    webcam: data?.webcam ?? listedWebcam,
    frame: findNewestFrame([fullQuery.data?.frame ?? null, thumbnail, offlineFrame]),
    state: getState(),
  };
}
