import { appendToMap } from '@/domain/collections';

/**
 * A "Keep all" choice. It names files, because group ids change with each scan.
 *
 * @typedef {object} HiddenGroup
 * @property {'identical' | 'similar'} kind
 * @property {string[]} assetIds
 */

/**
 * Returns `records` with a record for `group`, in place of the records of its
 * earlier, smaller versions.
 *
 * @param {HiddenGroup[]} records
 * @returns {HiddenGroup[]}
 */
export function addHiddenGroup(records, group, results) {
  const assetIds = new Set(results.getAllCopyIds(group));
  const otherRecords = records.filter(
    record =>
      record.kind !== group.kind ||
      record.assetIds.some(id => !assetIds.has(id)),
  );
  return [...otherRecords, { kind: group.kind, assetIds: [...assetIds] }];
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
