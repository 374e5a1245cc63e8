import sharp from 'sharp';
import { ProviderError } from './provider';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 25_000_000;
const THUMBNAIL_SIZE_PX = 480;
const THUMBNAIL_QUALITY = 72;

// Each frame is decoded once, so the operation cache would only retain memory.
sharp.cache(false);

function throwInvalidImageError(): never {
  throw new ProviderError(
    `Image is not a complete JPEG, PNG or WebP of at most ${MAX_PIXEL_COUNT} pixels`,
  );
}

/** Decodes all of `content`, so an error page or a truncated file throws a `ProviderError`. */
export async function decodeFrame(
  content: Buffer,
): Promise<{ mediaType: string; thumbnail: Buffer }> {
  if (content.length === 0) throwInvalidImageError();
  // sharp's default also rejects decoder warnings, such as padding bytes between JPEG markers.
  const image = sharp(content, { failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT });
  const { format } = await image.metadata().catch(throwInvalidImageError);
  if (!SUPPORTED_FORMATS.includes(format)) throwInvalidImageError();
  const thumbnail = await image
    .autoOrient()
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer()
    .catch(throwInvalidImageError);
  return { mediaType: `image/${format}`, thumbnail };
}
