import { findLargestGroups } from './sortGroups';

const PREVIEW_COUNT = 4;

/**
 * The figures that Home shows. They are stored apart from the groups, so that
 * launch reads no page of groups.
 *
 * @typedef {object} ResultsSummary
 * @property {number} groupCount
 * @property {number} hiddenGroupCount
 * @property {number} extraFileCount Non-best members.
 * @property {number} reclaimableBytes
 * @property {number} totalBytes Size of all scanned files.
 * @property {string[]} previewUris Best copies of the largest groups.
 */

/**
 * @param {import('./ScanResults').ScanResults} results
 * @param {import('@/domain/model').DuplicateGroup[]} visibleGroups
 * @returns {ResultsSummary}
 */
export function summarizeResults(results, visibleGroups) {
  let extraFileCount = 0;
  let reclaimableBytes = 0;
  for (const group of visibleGroups) {
    extraFileCount += group.memberIds.length - 1;
    reclaimableBytes += group.reclaimableBytes;
  }
  return {
    groupCount: visibleGroups.length,
    hiddenGroupCount: results.groupsById.size - visibleGroups.length,
    extraFileCount,
    reclaimableBytes,
    totalBytes: results.usage.totalBytes,
    previewUris: findLargestGroups(visibleGroups, PREVIEW_COUNT).map(
      group => results.getAsset(group.bestId).uri,
    ),
  };
}
