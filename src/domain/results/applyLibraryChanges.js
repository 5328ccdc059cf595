import { subtractUsage } from '@/domain/reports/storageUsage';
import { createGroup } from './createGroup';
import { ScanResults } from './ScanResults';

/**
 * What a deletion attempt learned about the library.
 *
 * @typedef {object} LibraryChanges
 * @property {Set<string>} removedIds Files that no longer exist.
 * @property {Set<string>} changedIds Files whose content no longer matches.
 * @property {Set<string>} favoriteIds Files that became favorites.
 * @property {Set<string>} invisibleIds Files outside the partial selection.
 */

/**
 * Returns new results without the removed and changed files, and without the
 * groups that this leaves meaningless.
 *
 * @param {ScanResults} results
 * @param {LibraryChanges} changes
 * @param {import('@/domain/Scheduler').Scheduler} scheduler
 */
export async function applyLibraryChanges(
  results,
  { removedIds, changedIds, favoriteIds },
  scheduler,
) {
  const nextResults = new ScanResults();
  nextResults.skippedFiles = results.skippedFiles.filter(
    file => !removedIds.has(file.assetId),
  );
  nextResults.usage = subtractUsage(
    results.usage,
    results.getAssets([...removedIds]),
  );

  const isRemaining = id => !removedIds.has(id) && !changedIds.has(id);
  const getCurrentAsset = id =>
    favoriteIds.has(id)
      ? { ...results.getAsset(id), isFavorite: true }
      : results.getAsset(id);

  await scheduler.forEach(results.getGroups(), group => {
    // A locked member passes to the best remaining copy of its identical group.
    const findRemainingId = id =>
      results.getCopyIds(group, id).find(isRemaining);
    const mapToRemainingIds = ids => ids.map(findRemainingId).filter(Boolean);

    // Similar members were matched against the best photo, not each other.
    if (group.kind === 'similar' && !findRemainingId(group.bestId)) return;
    const members = mapToRemainingIds(group.memberIds).map(getCurrentAsset);
    if (members.length < 2) return;

    const documentImageIds = mapToRemainingIds(group.documentImageIds);
    nextResults.addGroup(
      createGroup({ ...group, documentImageIds }, members),
      members,
    );
  });
  return nextResults;
}
