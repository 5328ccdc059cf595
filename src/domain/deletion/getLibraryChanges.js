/**
 * @param {import('./DeletionRun').DeletionRun} run A settled run.
 * @returns {import('@/domain/results/applyLibraryChanges').LibraryChanges}
 */
export function getLibraryChanges({ attempt, inspections, context }) {
  const changes = {
    removedIds: new Set(),
    changedIds: new Set(),
    favoriteIds: new Set(),
    invisibleIds: new Set(),
  };
  for (const { assetId, status } of attempt.results) {
    if (status === 'deleted') changes.removedIds.add(assetId);
  }
  inspections.forEach(({ state, stat }, assetId) => {
    if (state === 'missing') changes.removedIds.add(assetId);
    if (state === 'changed') changes.changedIds.add(assetId);
    if (state === 'invisible') changes.invisibleIds.add(assetId);
    if (stat?.isFavorite && !context.results.getAsset(assetId).isFavorite) {
      changes.favoriteIds.add(assetId);
    }
  });
  return changes;
}
