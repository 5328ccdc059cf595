/**
 * Returns the buckets of two or more assets that share a size.
 *
 * @param {import('@/domain/model').PhotoAsset[]} assets
 * @param {import('@/domain/Scheduler').Scheduler} scheduler
 */
export async function groupAssetsBySize(assets, scheduler) {
  // Most sizes are unique, so a bucket is allocated only for the second asset.
  const firstAssetBySize = new Map();
  const bucketsBySize = new Map();
  await scheduler.forEach(assets, asset => {
    const { sizeBytes } = asset;
    if (!firstAssetBySize.has(sizeBytes)) {
      firstAssetBySize.set(sizeBytes, asset);
    } else if (bucketsBySize.has(sizeBytes)) {
      bucketsBySize.get(sizeBytes).push(asset);
    } else {
      bucketsBySize.set(sizeBytes, [firstAssetBySize.get(sizeBytes), asset]);
    }
  });
  return [...bucketsBySize.values()];
}
