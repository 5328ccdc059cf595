/** @typedef {'largest' | 'newest'} GroupOrder */

/**
 * @param {import('@/domain/model').DuplicateGroup[]} groups
 * @param {GroupOrder} order
 * @param {import('./ScanResults').ScanResults} results
 */
export function sortGroups(groups, order, results) {
  if (order === 'largest') {
    return [...groups].sort(
      (first, second) => second.reclaimableBytes - first.reclaimableBytes,
    );
  }
  // An unknown date parses as NaN, and sorts last.
  const getCreatedMs = group =>
    Date.parse(results.getAsset(group.bestId).createdAt) ||
    Number.MIN_SAFE_INTEGER;
  return groups
    .map(group => ({ group, createdMs: getCreatedMs(group) }))
    .sort((first, second) => second.createdMs - first.createdMs)
    .map(({ group }) => group);
}

/** Returns the `count` groups with the most reclaimable bytes, in one pass. */
export function findLargestGroups(groups, count) {
  let largestGroups = [];
  for (const group of groups) {
    if (
      largestGroups.length < count ||
      group.reclaimableBytes > largestGroups[count - 1].reclaimableBytes
    ) {
      largestGroups = sortGroups([...largestGroups, group], 'largest').slice(
        0,
        count,
      );
    }
  }
  return largestGroups;
}
