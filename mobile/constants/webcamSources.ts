import type { WebcamSource } from '@staulotse/core/schemas/webcam';

/** A credit is the attribution that the provider requires, so it is not translated. */
export const WEBCAM_SOURCES: Record<WebcamSource, { shortName: string; credit: string }> = {
  motorway: { shortName: 'ASFINAG', credit: 'Quelle: ASFINAG' },
  regional: { shortName: 'Land OÖ', credit: 'Quelle: Land Oberösterreich' },
};
