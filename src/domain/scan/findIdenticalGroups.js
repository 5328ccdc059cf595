import pMap from 'p-map';
import { appendToMap } from '@/domain/collections';
import { compareBestFirst } from '@/domain/selection/bestCopy';
import { computeDigest, getCachedDigest } from './checksum';

// Uncompressed RAW files of one camera all share a size above this.
const SAMPLING_THRESHOLD_BYTES = 8_000_000;

// The native side hashes one file at a time. A short queue keeps it busy while
// JavaScript handles the previous result.
const READ_CONCURRENCY = 4;

function needsSampling(asset) {
  return asset.sizeBytes > SAMPLING_THRESHOLD_BYTES;
}

/** Resolves null when the asset is skipped. */
async function getDigest(asset, digestName, context) {
  const { readTracker } = context;
  const cachedDigest = getCachedDigest(asset, digestName, context);
  if (cachedDigest === null) {
    return readTracker.readOrSkip(asset, () =>
      computeDigest(asset, digestName, context),
    );
  }
  readTracker.recordSuccess();
  return cachedDigest;
}

/** Returns the sets of two or more assets that share a size and a digest. */
async function groupByDigest(assets, digestName, context, onAssetProcessed) {
  const membersByKey = new Map();
  const processAsset = async asset => {
    await context.scheduler.checkpoint();
    const digest = await getDigest(asset, digestName, context);
    if (digest !== null) {
      appendToMap(membersByKey, `${digest}:${asset.sizeBytes}`, asset);
    }
    onAssetProcessed(asset);
  };
  await pMap(assets, processAsset, { concurrency: READ_CONCURRENCY });

  const groups = [];
  await context.scheduler.forEach(membersByKey, ([key, members]) => {
    if (members.length > 1) {
      groups.push({
        digest: key.split(':')[0],
        members: members.sort(compareBestFirst),
      });
    }
  });
  return groups;
}

/**
 * Groups byte-identical files. A sample only rules a file out; the SHA-256 of
 * the whole file decides.
 *
 * @param {import('@/domain/model').PhotoAsset[]} candidates Files that share a size.
 * @returns {Promise<{ digest: string, members: import('@/domain/model').PhotoAsset[] }[]>}
 *   Members are in best-copy order.
 */
export async function findIdenticalGroups(candidates, context) {
  const { onProgress } = context;
  const sampleGroups = await groupByDigest(
    candidates.filter(needsSampling),
    'sampleHash',
    context,
    currentAsset => onProgress({ currentAsset }),
  );
  const assetsToHash = candidates
    .filter(asset => !needsSampling(asset))
    .concat(sampleGroups.flatMap(group => group.members));

  let processedCount = candidates.length - assetsToHash.length;
  onProgress({ processedCount });
  return groupByDigest(assetsToHash, 'sha256', context, currentAsset => {
    processedCount += 1;
    onProgress({ processedCount, currentAsset });
  });
}
