import { MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';
import { errorResponseSchema, instantSchema } from '@staulotse/core/schemas/common';
import { webcamDetailSchema, type WebcamDetail } from '@staulotse/core/schemas/webcam';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import * as z from 'zod';
import { POLLING_INTERVALS_MS } from '@/constants/polling';
import type { Runtime } from '../runtime';

const IMAGE_TIMEOUT_MS = 45 * SECOND_MS;
const UNUSED_FRAME_LIFETIME_MS = 5 * MINUTE_MS;
// Each byte of a chunk is one argument of String.fromCharCode, and the stack limits their count.
const ENCODING_CHUNK_BYTES = 8192;

export type FrameSize = 'full' | 'thumbnail';

/** The image and its time are one value, so a screen cannot show one without the other. */
export const frameSchema = z.object({ dataUri: z.string(), takenAt: instantSchema });
export type Frame = z.infer<typeof frameSchema>;

interface WebcamSnapshot {
  /** Null if the server does not know the camera or it is inactive. */
  webcam: WebcamDetail | null;
  /** Null while the server has no image of the camera. */
  frame: Frame | null;
}

function encodeDataUri(mediaType: string, bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += ENCODING_CHUNK_BYTES) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + ENCODING_CHUNK_BYTES));
  }
  return `data:${mediaType};base64,${btoa(binaryText)}`;
}

async function fetchActiveWebcam(
  httpClient: AxiosInstance,
  webcamId: string,
  signal: AbortSignal,
): Promise<WebcamDetail | null> {
  const { status, data } = await httpClient.get(`/webcams/${encodeURIComponent(webcamId)}`, {
    validateStatus: (responseStatus) => responseStatus === 200 || responseStatus === 404,
    signal,
  });
  // A 404 without the API's error body comes from a proxy and says nothing about the camera.
  if (status === 404 && errorResponseSchema.safeParse(data).success) return null;
  const webcam = webcamDetailSchema.parse(data);
  return webcam.active ? webcam : null;
}

/**
 * Requests the camera's record, and its image only if that has changed. React Query never overlaps
 * two runs, so a download that outlasts the polling interval still completes.
 */
export function createFrameQuery(
  { httpClient, services }: Runtime,
  webcamId: string,
  size: FrameSize,
): UseQueryOptions<WebcamSnapshot> {
  async function downloadFrame(
    imageUrl: string,
    imageTakenAt: string,
    signal: AbortSignal,
  ): Promise<Frame> {
    const sizeParameter = size === 'thumbnail' ? '&size=thumbnail' : '';
    const { data, headers } = await httpClient.get<ArrayBuffer>(
      `${services.serverUrl}${imageUrl}?v=${encodeURIComponent(imageTakenAt)}${sizeParameter}`,
      { responseType: 'arraybuffer', timeout: IMAGE_TIMEOUT_MS, signal },
    );
    const mediaType = String(headers['content-type']);
    if (!mediaType.startsWith('image/')) {
      throw new Error(`GET ${imageUrl} must return an image, got Content-Type ${mediaType}`);
    }
    // The server keeps only the latest frame, which can be newer than the requested one.
    const takenAt = instantSchema.parse(headers['x-image-taken-at'] ?? imageTakenAt);
    return { dataUri: encodeDataUri(mediaType, new Uint8Array(data)), takenAt };
  }

  return {
    queryKey: ['webcam-frame', webcamId, size],
    async queryFn({ client, queryKey, signal }) {
      const webcam = await fetchActiveWebcam(httpClient, webcamId, signal);
      if (!webcam) return { webcam, frame: null };
      const { imageUrl, imageTakenAt } = webcam;
      const cachedFrame = client.getQueryData<WebcamSnapshot>(queryKey)?.frame ?? null;
      const hasNewImage = imageTakenAt !== null && imageTakenAt !== cachedFrame?.takenAt;
      const frame = hasNewImage ? await downloadFrame(imageUrl, imageTakenAt, signal) : cachedFrame;
      return { webcam, frame };
    },
    // A list remounts its cards while the user types or scrolls, which must not reload them.
    staleTime: size === 'thumbnail' ? POLLING_INTERVALS_MS.webcamFrame : 0,
    gcTime: UNUSED_FRAME_LIFETIME_MS,
    retry: false,
  };
}
