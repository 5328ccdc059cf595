import {
  getDefaultSelection,
  getReconciledSelection,
} from '@/domain/selection/selectionRules';
import { SelectionTable } from '@/domain/selection/SelectionTable';

/** Builds, in time slices, the selection table for results not yet committed. */
export class SelectionTableFactory {
  constructor({ stores, repositories }) {
    this.stores = stores;
    this.repository = repositories.selections;
  }

  /** Builds and stores the default selections of a new scan. */
  writeDefaults(results, scheduler) {
    return this.buildTable(results, scheduler, {
      getSelection: group => getDefaultSelection(group, results),
      isWriteNeeded: (group, selectedIds) => selectedIds.size > 0,
    });
  }

  /** Reads the stored selections. An invalid one is dropped. */
  async readStored(scanId, results, scheduler) {
    const table = await this.buildTable(results, scheduler, {
      getSelection: group => new Set(this.repository.read(group)),
      isWriteNeeded: () => false,
    });
    return { table, isCleared: this.repository.readIsCleared(scanId) };
  }

  /** Builds and stores the selections that remain after a deletion. */
  writeRemaining(results, { favoriteIds, invisibleIds }, scheduler) {
    const previousTable = this.stores.selection.table;
    const isEligible = id => !favoriteIds.has(id) && !invisibleIds.has(id);
    return this.buildTable(results, scheduler, {
      getSelection: group =>
        getReconciledSelection(
          group,
          [...previousTable.get(group.id)].filter(isEligible),
          results,
        ),
      // The deletion may have freed the space that an earlier write lacked.
      isWriteNeeded: (group, selectedIds) =>
        this.repository.hasWriteError ||
        selectedIds.size !== previousTable.get(group.id).size,
    });
  }

  /** @private A hidden group gets no selection. */
  async buildTable(results, scheduler, { getSelection, isWriteNeeded }) {
    const { hiddenGroups } = this.stores;
    const table = new SelectionTable(results);
    await scheduler.forEach(results.getGroups(), group => {
      if (!hiddenGroups.isHidden(group)) table.set(group, getSelection(group));
      const selectedIds = table.get(group.id);
      if (isWriteNeeded(group, selectedIds)) {
        this.repository.write(group, selectedIds);
      }
    });
    return table;
  }
}
