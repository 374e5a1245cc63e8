// One ADTS frame of a 500 Hz tone: AAC-LC, mono, 1024 samples at 16 kHz. It holds a whole number
// of periods, so repeating it gives a continuous tone.
const FRAME_BASE64 =
  '//FgQA4f/ADqLxIk1RPH8f/5p//w/f4SSSf8f95JJ/9PP/lADAwMDAwMDAwMDPa8L2Ldl2XtEhIS' +
  'EhISEhISEhISE3Qkrd+jz3O88DjneeeeeeeeeeeeeeeeeeeeeeeeeAASQAAeeeeeeeeeeeee4A==';
const FRAME_DURATION_MS = 64;

/** Builds a playable AAC file whose duration is `durationMs`, rounded to whole frames. */
export function buildAdtsAudio(durationMs: number): Uint8Array<ArrayBuffer> {
  const frameCount = Math.max(1, Math.round(durationMs / FRAME_DURATION_MS));
  return Uint8Array.from(atob(FRAME_BASE64).repeat(frameCount), (byte) => byte.charCodeAt(0));
}
