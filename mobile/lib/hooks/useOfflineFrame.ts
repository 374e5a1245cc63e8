import { MINUTE_MS } from '@staulotse/core/duration';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Frame } from '../webcams/frameQuery';
import { pruneOfflineFrames, readOfflineFrame, writeOfflineFrame } from '../webcams/offlineFrames';
import { useFavourite, useFavouriteWebcamIds } from './useFavourite';

const QUERY_NAME = 'offline-webcam-frame';
const MIN_WRITE_INTERVAL_MS = MINUTE_MS;

/** Returns the frame that the phone stores for a favourite, and renews it from `thumbnail`. */
export function useOfflineFrame(webcamId: string, thumbnail: Frame | null): Frame | null {
  const queryClient = useQueryClient();
  const { isFavourite } = useFavourite(webcamId);
  const { data: offlineFrame = null, isFetched } = useQuery({
    queryKey: [QUERY_NAME, webcamId],
    queryFn: () => readOfflineFrame(webcamId),
    enabled: isFavourite,
    networkMode: 'always',
    retry: false,
  });

  useEffect(() => {
    if (!isFavourite || !isFetched || !thumbnail) return;
    const storedAtMs = offlineFrame ? Date.parse(offlineFrame.takenAt) : 0;
    if (Date.parse(thumbnail.takenAt) - storedAtMs < MIN_WRITE_INTERVAL_MS) return;
    queryClient.setQueryData([QUERY_NAME, webcamId], thumbnail);
    writeOfflineFrame(webcamId, thumbnail).catch(console.warn);
  }, [isFavourite, isFetched, thumbnail, offlineFrame, webcamId, queryClient]);

  return offlineFrame;
}

/** Deletes the stored frame of each camera that is no longer a favourite. */
export function useOfflineFramePruning(): void {
  const favouriteWebcamIds = useFavouriteWebcamIds();
  useEffect(() => {
    pruneOfflineFrames(favouriteWebcamIds).catch(console.warn);
  }, [favouriteWebcamIds]);
}
