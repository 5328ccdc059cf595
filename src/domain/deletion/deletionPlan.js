/** @typedef {import('@/domain/model').PhotoAsset} PhotoAsset */

/**
 * A deletion plan has one entry for each group with a selection.
 *
 * @typedef {object} PlanEntry
 * @property {import('@/domain/model').DuplicateGroup} group
 * @property {PhotoAsset[]} targets The files to delete.
 * @property {PhotoAsset[]} keptCandidates The unselected copies, best first.
 */

/** @typedef {{ folders: string[], isSimilarExcluded: boolean }} PlanExclusions */

/** @type {PlanExclusions} */
export const NO_EXCLUSIONS = { folders: [], isSimilarExcluded: false };

/**
 * @param {import('@/domain/model').DuplicateGroup[]} groups
 * @param {import('@/domain/selection/SelectionTable').SelectionTable} selections
 * @returns {PlanEntry[]}
 */
export function buildDeletionPlan(groups, selections) {
  const { results } = selections;
  const isUnselected = assetId =>
    !selections.get(results.getOwningGroup(assetId).id).has(assetId);
  return groups
    .filter(group => selections.get(group.id).size > 0)
    .map(group => {
      const selectedIds = selections.get(group.id);
      return {
        group,
        targets: results.getAssets(
          group.memberIds.filter(assetId => selectedIds.has(assetId)),
        ),
        keptCandidates: results.getAssets(
          results.getAllCopyIds(group).filter(isUnselected),
        ),
      };
    });
}

/**
 * Returns the plan with only the targets that pass `isIncluded`.
 *
 * @param {PlanEntry[]} plan
 * @param {(asset: PhotoAsset) => boolean} isIncluded
 */
export function filterPlan(plan, isIncluded) {
  return plan
    .map(({ group, targets, keptCandidates }) => ({
      group,
      targets: targets.filter(isIncluded),
      keptCandidates,
    }))
    .filter(entry => entry.targets.length > 0);
}

/**
 * @param {PlanEntry[]} plan
 * @param {PlanExclusions} exclusions
 */
export function applyExclusions(plan, { folders, isSimilarExcluded }) {
  const excludedFolders = new Set(folders);
  return filterPlan(
    plan.filter(({ group }) => !isSimilarExcluded || group.kind !== 'similar'),
    asset => !excludedFolders.has(asset.folder),
  );
}
