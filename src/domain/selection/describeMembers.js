import { getBestCopyReason } from './bestCopy';
import { getProtectionContext, getProtectionReason } from './protection';

/**
 * @typedef {object} GroupMember
 * @property {import('@/domain/model').PhotoAsset} asset
 * @property {boolean} isSelected
 * @property {boolean} isBest
 * @property {'mostPixels' | 'oldest' | null} bestReason
 * @property {import('./protection').ProtectionReason | null} protectionReason
 * @property {string | null} lockingGroupId The identical group that it represents.
 */

/**
 * Describes a group's members for display. A locked member appears as the best
 * unselected copy of its identical group.
 *
 * @param {import('@/domain/model').DuplicateGroup} group
 * @param {import('@/domain/results/ScanResults').ScanResults} results
 * @param {(groupId: string) => Set<string>} getSelectedIds
 * @returns {GroupMember[]}
 */
export function describeMembers(group, results, getSelectedIds) {
  const selectedIds = getSelectedIds(group.id);
  const protectionContext = getProtectionContext(group, results);
  const assets = group.memberIds.map(memberId => {
    if (!results.isLocked(group, memberId)) return results.getAsset(memberId);
    const { id, memberIds } = results.getOwningGroup(memberId);
    const selectedCopyIds = getSelectedIds(id);
    return results.getAsset(
      memberIds.find(copyId => !selectedCopyIds.has(copyId)),
    );
  });

  return assets.map((asset, index) => ({
    asset,
    isSelected: selectedIds.has(asset.id),
    isBest: index === 0,
    bestReason: index === 0 ? getBestCopyReason(asset, assets[1]) : null,
    protectionReason: getProtectionReason(asset, protectionContext),
    lockingGroupId: results.isLocked(group, asset.id)
      ? results.getOwningGroup(asset.id).id
      : null,
  }));
}
