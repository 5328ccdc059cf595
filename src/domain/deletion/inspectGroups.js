import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { requirePermission } from '@/domain/permission';
import { computeDigest, getCachedDigest } from '@/domain/scan/checksum';

/**
 * How a file compares with what the scan saw. An absent file is `missing`
 * under full access and `invisible` under partial access, where it may exist.
 *
 * @typedef {object} Inspection
 * @property {'unchanged' | 'changed' | 'unverified' | 'missing' | 'invisible'} state
 * @property {import('@/services/interfaces').AssetStat} [stat]
 */

function hasScannedMetadata(asset, stat) {
  return (
    stat.modifiedAt === asset.modifiedAt &&
    (stat.sizeBytes ?? asset.sizeBytes) === asset.sizeBytes
  );
}

async function compareContent(asset, stat, expectedSha256, context) {
  const currentAsset = {
    ...asset,
    sizeBytes: stat.sizeBytes ?? asset.sizeBytes,
    modifiedAt: stat.modifiedAt,
  };
  try {
    const digest =
      getCachedDigest(currentAsset, 'sha256', context) ??
      (await computeDigest(currentAsset, 'sha256', context));
    return digest === expectedSha256 ? 'unchanged' : 'changed';
  } catch (error) {
    if (!(error instanceof MediaLibraryError) || error.code === 'timeout')
      throw error;
    return 'unverified';
  }
}

/**
 * Compares every file of `groups` with the library as it is now.
 *
 * @param {import('@/domain/model').DuplicateGroup[]} groups
 * @param {{ results, mediaLibrary, fingerprints, scheduler }} context
 * @returns {Promise<Map<string, Inspection>>} By asset id.
 * @throws {MediaLibraryError} Without permission, or when the library fails.
 */
export async function inspectGroups(groups, context) {
  const { results, mediaLibrary, scheduler } = context;
  const assets = results.getAssets([
    ...new Set(groups.flatMap(group => results.getAllCopyIds(group))),
  ]);

  const initialScope = await requirePermission(mediaLibrary);
  const stats = await mediaLibrary.statAssets(assets);
  const accessScope = await requirePermission(mediaLibrary, initialScope);

  const inspections = new Map();
  const assetsToHash = [];
  await scheduler.forEach(assets, asset => {
    const stat = stats.get(asset.id);
    if (!stat) {
      inspections.set(asset.id, {
        state: accessScope === 'full' ? 'missing' : 'invisible',
      });
      return;
    }
    const isMetadataEqual = hasScannedMetadata(asset, stat);
    inspections.set(asset.id, {
      state: isMetadataEqual ? 'unchanged' : 'changed',
      stat,
    });
    // The modified time also moves when only metadata changes, and it may be
    // unknown. In an identical group, the content then decides.
    const isConclusive = isMetadataEqual && stat.modifiedAt !== null;
    if (
      !isConclusive &&
      results.getOwningGroup(asset.id).kind === 'identical'
    ) {
      assetsToHash.push(asset);
    }
  });

  for (const asset of assetsToHash) {
    await scheduler.checkpoint();
    const stat = stats.get(asset.id);
    const state = await compareContent(
      asset,
      stat,
      results.getOwningGroup(asset.id).sha256,
      context,
    );
    inspections.set(asset.id, { state, stat });
  }
  return inspections;
}
