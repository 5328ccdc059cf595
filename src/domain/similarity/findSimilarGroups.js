import { MAX_DISTANCE_BY_STRICTNESS } from './dHash';
import { fingerprintAssets } from './fingerprintAssets';
import { groupPhotos } from './groupPhotos';
import { HammingIndex } from './HammingIndex';
import { verifyMatch } from './verifyMatch';

/** @typedef {import('@/domain/model').PhotoAsset} PhotoAsset */
/** @typedef {import('@/domain/model').FileFingerprint} FileFingerprint */

/**
 * @typedef {object} SimilarGroup
 * @property {PhotoAsset[]} members At least two, in best-copy order.
 * @property {string[]} documentImageIds
 */

async function buildSimilarGroup(photos, scheduler) {
  // Every member resembles the best copy, so its classification carries over to
  // a member that falls just short of a document threshold.
  const isDocumentGroup = photos[0].isDocumentImage;
  const group = { members: [], documentImageIds: [] };
  await scheduler.forEach(photos, photo => {
    group.members.push(photo.asset);
    if (isDocumentGroup || photo.isDocumentImage) {
      group.documentImageIds.push(photo.asset.id);
    }
  });
  return group;
}

/**
 * The similarity phase of a scan.
 *
 * @param {object} options
 * @param {PhotoAsset[]} options.assets In any order; one per identical group.
 * @param {import('@/domain/model').Strictness} options.strictness
 * @param {import('@/services/interfaces').MediaLibrary} options.mediaLibrary
 * @param {{
 *   get: (asset: PhotoAsset) => FileFingerprint | null,
 *   update: (asset: PhotoAsset, fields: Partial<FileFingerprint>) => void,
 * }} options.fingerprints
 * @param {import('@/domain/scan/ReadTracker').ReadTracker} options.readTracker
 * @param {import('@/domain/Scheduler').Scheduler} options.scheduler
 * @param {(progress: {
 *   processedCount: number,
 *   totalCount: number,
 *   currentAsset: PhotoAsset,
 * }) => void} options.onProgress Called once per asset.
 * @returns {Promise<SimilarGroup[]>}
 */
export async function findSimilarGroups(options) {
  const { strictness, mediaLibrary, scheduler } = options;

  // A stale thumbnail would give an edited photo its previous fingerprint.
  await mediaLibrary.clearThumbnailCache();
  const photos = await fingerprintAssets(options).finally(() =>
    // This call only frees memory, so its failure must not change the outcome.
    mediaLibrary.clearThumbnailCache().catch(() => {}),
  );

  const index = new HammingIndex({
    capacity: photos.length,
    maxDistance: MAX_DISTANCE_BY_STRICTNESS[strictness],
  });
  const photoGroups = await groupPhotos({
    photos,
    index,
    verifyMatch,
    scheduler,
  });
  const groups = [];
  for (const members of photoGroups) {
    groups.push(await buildSimilarGroup(members, scheduler));
  }
  return groups;
}
