import { appendToMap } from '@/domain/collections';

/**
 * A "Keep all" choice. It names files, because group ids change with each scan.
 *
 * @typedef {object} HiddenGroup
 * @property {'identical' | 'similar'} kind
 * @property {string[]} assetIds
 */

/** @returns {HiddenGroup} */
export function createHiddenGroup(group, results) {
  return { kind: group.kind, assetIds: results.getAllCopyIds(group) };
}

/**
 * Returns a function that finds the records that hide a group: those that hold
 * all of its members. A new member therefore makes the group visible again.
 *
 * @param {HiddenGroup[]} records
 * @returns {(group: import('@/domain/model').DuplicateGroup) => HiddenGroup[]}
 */
export function createHiddenGroupMatcher(records) {
  const entriesByAssetId = new Map();
  for (const record of records) {
    const entry = { record, assetIds: new Set(record.assetIds) };
    record.assetIds.forEach(assetId =>
      appendToMap(entriesByAssetId, assetId, entry),
    );
  }
  return group =>
    entriesByAssetId
      .get(group.bestId)
      ?.filter(
        ({ record, assetIds }) =>
          record.kind === group.kind &&
          group.memberIds.every(id => assetIds.has(id)),
      )
      .map(({ record }) => record) ?? [];
}
