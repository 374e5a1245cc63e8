import type { CatalogueEntry } from '../db/webcams';

export interface WebcamProvider {
  /** An image's URL is this URL followed by the webcam's `upstreamPath`. */
  imageBaseUrl: string;
  /** Returns the valid webcams inside the region, or throws a `ProviderError`. */
  fetchCatalogue: (signal: AbortSignal) => Promise<CatalogueEntry[]>;
}

/** A provider's fault. Editors and logs receive the message, so it holds no URL and no body. */
export class ProviderError extends Error {}
