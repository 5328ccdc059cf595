import pMap from 'p-map';
import { FingerprintedPhoto } from './FingerprintedPhoto';
import {
  computeVisualFingerprint,
  hasVisualFingerprint,
} from './visualFingerprint';

// Overlaps native decoding with the JavaScript work and bounds the memory that
// decoded images hold.
export const THUMBNAIL_CONCURRENCY = 4;

/** Resolves null when the asset is skipped. */
async function readFingerprint(
  asset,
  { mediaLibrary, fingerprints, readTracker },
) {
  let errorCode = null;
  const fingerprint = await readTracker.readOrSkip(asset, async () => {
    try {
      return computeVisualFingerprint(await mediaLibrary.readThumbnail(asset));
    } catch (error) {
      errorCode = error.code;
      throw error;
    }
  });
  if (fingerprint) {
    fingerprints.update(asset, fingerprint);
  } else if (errorCode === 'undecodable') {
    // Saved only now that readOrSkip has ruled out revoked access as the cause.
    fingerprints.update(asset, { isUndecodable: true });
  }
  return fingerprint;
}

/**
 * Takes each asset's visual fingerprint from the cache or from its thumbnail.
 * The options are those of `findSimilarGroups`.
 *
 * @returns {Promise<FingerprintedPhoto[]>} Without the skipped assets.
 */
export async function fingerprintAssets(options) {
  const { assets, fingerprints, readTracker, scheduler, onProgress } = options;
  const photos = [];
  const uncachedAssets = [];
  let processedCount = 0;

  function completeAsset(asset, fingerprint) {
    if (fingerprint) photos.push(new FingerprintedPhoto(asset, fingerprint));
    processedCount += 1;
    onProgress({
      processedCount,
      totalCount: assets.length,
      currentAsset: asset,
    });
  }

  await scheduler.forEach(assets, asset => {
    const fingerprint = fingerprints.get(asset);
    if (hasVisualFingerprint(fingerprint)) {
      readTracker.recordSuccess();
      completeAsset(asset, fingerprint);
    } else if (fingerprint?.isUndecodable === true) {
      readTracker.skipFile(asset, 'undecodable');
      completeAsset(asset, null);
    } else {
      uncachedAssets.push(asset);
    }
  });
  await pMap(
    uncachedAssets,
    async asset => {
      const fingerprint = await readFingerprint(asset, options);
      await scheduler.checkpoint();
      completeAsset(asset, fingerprint);
    },
    { concurrency: THUMBNAIL_CONCURRENCY },
  );
  return photos;
}
