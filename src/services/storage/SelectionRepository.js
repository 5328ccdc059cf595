import { isClearedSchema, selectedIdsSchema } from './schemas';

export const SELECTION_PREFIX = 'selection/';

function getGroupKey(group) {
  return `${SELECTION_PREFIX}${group.scanId}/${group.id}`;
}

function getClearedKey(scanId) {
  return `${SELECTION_PREFIX}${scanId}/isCleared`;
}

/**
 * One record for each group that has a selection. An absent record means that
 * nothing is selected, so a lost record never adds to a selection.
 */
export class SelectionRepository {
  /** True once a selection exists only in memory. */
  hasWriteError = false;

  constructor(records) {
    this.records = records;
  }

  /** @returns {string[]} */
  read(group) {
    return this.records.read(getGroupKey(group), selectedIdsSchema) ?? [];
  }

  /** @param {Set<string>} selectedIds */
  write(group, selectedIds) {
    const key = getGroupKey(group);
    if (selectedIds.size === 0) {
      this.records.remove(key);
    } else if (!this.records.write(key, [...selectedIds])) {
      this.hasWriteError = true;
      this.records.remove(key);
    }
  }

  readIsCleared(scanId) {
    return this.records.read(getClearedKey(scanId), isClearedSchema) ?? false;
  }

  writeIsCleared(scanId, isCleared) {
    this.records.write(getClearedKey(scanId), isCleared);
  }
}
