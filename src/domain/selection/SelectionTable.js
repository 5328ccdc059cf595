import { sumSizeBytes } from '@/domain/collections';
import { findSelectionViolation } from './selectionRules';

export const EMPTY_SELECTION = new Set();

/**
 * The selection of every group of one scan, with running totals. `set` is the
 * only mutation, so no selection can break the keep-one rule or a lock.
 */
export class SelectionTable {
  /** @type {Map<string, { selectedIds: Set<string>, sizeBytes: number }>} */
  entriesByGroupId = new Map();
  fileCount = 0;
  similarCount = 0;
  sizeBytes = 0;
  changeCount = 0;

  /** @param {import('@/domain/results/ScanResults').ScanResults} results */
  constructor(results) {
    this.results = results;
  }

  /** @returns {Set<string>} The same object until the selection changes. */
  get(groupId) {
    return this.entriesByGroupId.get(groupId)?.selectedIds ?? EMPTY_SELECTION;
  }

  /** @returns {'locked' | 'keepOne' | null} The violation that refused the change. */
  set(group, selectedIds) {
    const violation = findSelectionViolation(group, selectedIds, this.results);
    if (violation) return violation;

    const previous = this.entriesByGroupId.get(group.id);
    const sizeBytes = sumSizeBytes(this.results.getAssets([...selectedIds]));
    const countChange = selectedIds.size - (previous?.selectedIds.size ?? 0);
    this.changeCount += 1;
    this.fileCount += countChange;
    this.similarCount += group.kind === 'similar' ? countChange : 0;
    this.sizeBytes += sizeBytes - (previous?.sizeBytes ?? 0);
    this.entriesByGroupId.set(group.id, { selectedIds, sizeBytes });
    return null;
  }
}
