import { appendToMap, sumSizeBytes } from '@/domain/collections';

/**
 * @param {import('@/domain/model').PhotoAsset[]} assets
 * @returns {{ folder: string, fileCount: number, sizeBytes: number }[]} Largest first.
 */
export function summarizeByFolder(assets) {
  const assetsByFolder = new Map();
  assets.forEach(asset => appendToMap(assetsByFolder, asset.folder, asset));
  return [...assetsByFolder]
    .map(([folder, folderAssets]) => ({
      folder,
      fileCount: folderAssets.length,
      sizeBytes: sumSizeBytes(folderAssets),
    }))
    .sort((first, second) => second.sizeBytes - first.sizeBytes);
}
