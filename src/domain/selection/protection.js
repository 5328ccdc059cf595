const RAW_EXTENSION =
  /\.(3fr|arw|cr2|cr3|crw|dcr|dng|erf|gpr|iiq|kdc|mef|mos|mrw|nef|nrw|orf|pef|raf|raw|rw2|rwl|sr2|srf|srw|x3f)$/i;
const RAW_MIME_TYPE =
  /^image\/(dng|x-(adobe-dng|canon|fuji|nikon|olympus|panasonic|pentax|samsung|sony))/;

/** @typedef {'favorite' | 'livePhoto' | 'rawPair' | 'documentImage'} ProtectionReason */

function isRawFile(asset) {
  return (
    RAW_EXTENSION.test(asset.filename) || RAW_MIME_TYPE.test(asset.mimeType)
  );
}

/**
 * Collects the facts about a group that `getProtectionReason` needs.
 *
 * @param {import('@/domain/model').DuplicateGroup} group
 * @param {import('@/domain/results/ScanResults').ScanResults} results
 * @param {string} [keptId] The copy that would remain.
 */
export function getProtectionContext(group, results, keptId = group.bestId) {
  const rawCount = results.getAssets(group.memberIds).filter(isRawFile).length;
  return {
    keptAsset: results.getAsset(keptId),
    hasRawPair: rawCount > 0 && rawCount < group.memberIds.length,
    documentImageIds: new Set(group.documentImageIds),
  };
}

/**
 * Returns what deleting `asset` would lose that the kept copy lacks.
 *
 * @returns {ProtectionReason | null}
 */
export function getProtectionReason(
  asset,
  { keptAsset, hasRawPair, documentImageIds },
) {
  if (asset.isFavorite) return 'favorite';
  if (asset.isLivePhoto && !keptAsset.isLivePhoto) return 'livePhoto';
  if (hasRawPair) return 'rawPair';
  if (documentImageIds.has(asset.id)) return 'documentImage';
  return null;
}
