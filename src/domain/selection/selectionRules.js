import { getProtectionContext, getProtectionReason } from './protection';

/** @typedef {import('@/domain/model').DuplicateGroup} DuplicateGroup */
/** @typedef {import('@/domain/results/ScanResults').ScanResults} ScanResults */

/**
 * The rule that every selection must pass.
 *
 * @param {DuplicateGroup} group
 * @param {Set<string>} selectedIds
 * @param {ScanResults} results
 * @returns {'locked' | 'keepOne' | null} Null when the selection is valid.
 */
export function findSelectionViolation(group, selectedIds, results) {
  for (const assetId of selectedIds) {
    if (results.isLocked(group, assetId)) return 'locked';
  }
  return selectedIds.size >= group.memberIds.length ? 'keepOne' : null;
}

function canPreselect(assetId, group, results, protectionContext) {
  return (
    !results.isLocked(group, assetId) &&
    getProtectionReason(results.getAsset(assetId), protectionContext) === null
  );
}

/** Returns every member but the best, the locked and the protected ones. */
export function getDefaultSelection(group, results) {
  const context = getProtectionContext(group, results);
  return new Set(
    group.memberIds.filter(
      assetId =>
        assetId !== group.bestId &&
        canPreselect(assetId, group, results, context),
    ),
  );
}

/** Unselects `keptId`, and selects the best copy unless it is locked or protected. */
export function getSelectionKeeping(keptId, group, selectedIds, results) {
  const nextIds = new Set(selectedIds);
  if (
    canPreselect(
      group.bestId,
      group,
      results,
      getProtectionContext(group, results, keptId),
    )
  ) {
    nextIds.add(group.bestId);
  }
  nextIds.delete(keptId);
  return nextIds;
}

/**
 * Fits a selection to a group that lost members. It only ever unselects: when
 * the kept copy is gone, the new best copy and the protected members are kept.
 */
export function getReconciledSelection(group, selectedIds, results) {
  const nextIds = new Set(
    selectedIds.filter(assetId => results.getOwningGroup(assetId) === group),
  );
  if (!findSelectionViolation(group, nextIds, results)) return nextIds;
  // Every member is selected here, so the default is a subset of the selection.
  return getDefaultSelection(group, results);
}
