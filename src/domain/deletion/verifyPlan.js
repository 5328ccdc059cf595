import { ALREADY_GONE, NOT_VISIBLE } from './getRequestResult';

/** @typedef {import('@/domain/model').PhotoAsset} PhotoAsset */

/**
 * @typedef {object} VerifiedEntry
 * @property {import('@/domain/model').DuplicateGroup} group
 * @property {PhotoAsset | null} keptAsset Null when the group is blocked.
 * @property {PhotoAsset[]} deletableAssets The only files that may be sent.
 * @property {import('@/domain/model').DeletionResult[]} rejections
 */

// Android's shared storage is case-insensitive.
function getPathKey(inspection) {
  return inspection.stat?.path?.toLowerCase();
}

function findRejection(asset, { state, stat }, isBlocked) {
  if (state === 'missing') return ALREADY_GONE;
  if (state === 'invisible') return NOT_VISIBLE;
  if (isBlocked) return { status: 'failed', reason: 'blocked' };
  if (state !== 'unchanged') return { status: 'failed', reason: state };
  if (stat.isFavorite && !asset.isFavorite)
    return { status: 'failed', reason: 'becameFavorite' };
  return null;
}

/**
 * The check before deletion: a file is deletable only while its group has an
 * existing, unchanged, unselected copy.
 *
 * @param {import('./deletionPlan').PlanEntry[]} plan
 * @param {Map<string, import('./inspectGroups').Inspection>} inspections
 * @param {Set<string>} inFlightIds Files in an unanswered system request, which
 *   may still be deleted.
 * @returns {VerifiedEntry[]}
 */
export function verifyPlan(plan, inspections, inFlightIds) {
  // Two media ids can name one file, so a kept copy must have its own path.
  const targetPaths = new Set();
  for (const { targets } of plan) {
    targets.forEach(asset =>
      targetPaths.add(getPathKey(inspections.get(asset.id))),
    );
  }
  targetPaths.delete(undefined);

  const isValidKeptCopy = ({ id }) =>
    inspections.get(id).state === 'unchanged' &&
    !targetPaths.has(getPathKey(inspections.get(id))) &&
    !inFlightIds.has(id);

  return plan.map(({ group, targets, keptCandidates }) => {
    const keptAsset = keptCandidates.find(isValidKeptCopy) ?? null;
    const entry = { group, keptAsset, deletableAssets: [], rejections: [] };
    for (const asset of targets) {
      const rejection = findRejection(
        asset,
        inspections.get(asset.id),
        keptAsset === null,
      );
      if (rejection) {
        entry.rejections.push({ assetId: asset.id, ...rejection });
      } else {
        entry.deletableAssets.push(asset);
      }
    }
    return entry;
  });
}

/** @param {VerifiedEntry[]} entries */
export function getDeletableAssets(entries) {
  return entries.flatMap(entry => entry.deletableAssets);
}
