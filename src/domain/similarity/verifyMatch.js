import { correlateTextures } from './lumaGrid';

// The less a correlation proves about two pictures, the higher it must be.
const MIN_CORRELATION = { textured: 0.3, lowTexture: 0.85, sharedLayout: 0.97 };

// Counts of strong coefficients, out of 225. Below the second, one edge or spot
// in the same position is enough for a high correlation.
const MIN_TEXTURED_COUNT = 80;
const MIN_LOW_TEXTURE_COUNT = 16;

const MAX_BURST_INTERVAL_MS = 3000;

function isScenePhoto(photo) {
  return photo.asset.mimeType !== 'image/png' && !photo.isDocumentImage;
}

// An unknown date parses to NaN, which fails the comparison.
function isBurstPair(first, second) {
  const intervalMs =
    Date.parse(first.asset.createdAt) - Date.parse(second.asset.createdAt);
  return Math.abs(intervalMs) <= MAX_BURST_INTERVAL_MS;
}

function getMinCorrelation(first, second, strongCount) {
  if (first.isScreenshot || second.isScreenshot) {
    return MIN_CORRELATION.sharedLayout;
  }
  if (strongCount >= MIN_TEXTURED_COUNT) return MIN_CORRELATION.textured;
  const areScenePhotos = isScenePhoto(first) && isScenePhoto(second);
  if (!areScenePhotos || strongCount < MIN_LOW_TEXTURE_COUNT) {
    return MIN_CORRELATION.sharedLayout;
  }
  return isBurstPair(first, second)
    ? MIN_CORRELATION.textured
    : MIN_CORRELATION.lowTexture;
}

/**
 * Decides whether two photos with close dHashes show the same picture.
 *
 * @param {import('./FingerprintedPhoto').FingerprintedPhoto} first
 * @param {import('./FingerprintedPhoto').FingerprintedPhoto} second
 */
export function verifyMatch(first, second) {
  const strongCount = Math.min(
    first.texture.strongCount,
    second.texture.strongCount,
  );
  // The coefficients of a blank picture are noise, which is no evidence.
  if (strongCount === 0) return false;
  return (
    correlateTextures(first.texture, second.texture) >=
    getMinCorrelation(first, second, strongCount)
  );
}
