import { requireAccessScope, requirePermission } from '@/domain/permission';

/**
 * Lists the library with each id once. A repeated asset would otherwise be
 * grouped with itself, and its only copy offered for deletion.
 *
 * @returns {Promise<{
 *   assetsById: Map<string, import('@/domain/model').PhotoAsset>,
 *   accessScope: 'full' | 'partial',
 * }>}
 */
export async function listLibrary({ mediaLibrary, scheduler, onProgress }) {
  const accessScope = await requirePermission(mediaLibrary);
  const listedAssets = await mediaLibrary
    .listAssets({
      signal: scheduler.signal,
      onProgress: listedCount => onProgress?.({ listedCount }),
    })
    .catch(async error => {
      await requireAccessScope(mediaLibrary, accessScope);
      throw error;
    });
  await requireAccessScope(mediaLibrary, accessScope);

  const assetsById = new Map();
  await scheduler.forEach(listedAssets, asset =>
    assetsById.set(asset.id, asset),
  );
  return { assetsById, accessScope };
}
