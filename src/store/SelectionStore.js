import { action, computed, createAtom, makeObservable, observable } from 'mobx';
import { areSetsEqual, toggleItem } from '@/domain/collections';
import { ScanResults } from '@/domain/results/ScanResults';
import { describeMembers } from '@/domain/selection/describeMembers';
import {
  getDefaultSelection,
  getSelectionKeeping,
} from '@/domain/selection/selectionRules';
import {
  EMPTY_SELECTION,
  SelectionTable,
} from '@/domain/selection/SelectionTable';
import { SelectionTableFactory } from './SelectionTableFactory';

/** Selections and running totals. Nothing here reads the entitlement. */
export class SelectionStore {
  table = new SelectionTable(new ScanResults());
  // One atom stands for the whole table: an observable for each of 10,000
  // groups is too slow to create.
  tableAtom = createAtom('SelectionTable');
  /** True from "Clear" until "Undo clear", a batch select or a new scan. */
  isCleared = false;
  /** An undo function works only while this number is unchanged. */
  undoGeneration = 0;

  constructor({ stores, repositories }) {
    this.stores = stores;
    this.repository = repositories.selections;
    this.tableFactory = new SelectionTableFactory({ stores, repositories });
    makeObservable(this, {
      isCleared: observable,
      totals: computed.struct,
      clear: action,
      undoClear: action,
      selectAllButBest: action,
      replace: action,
      change: action,
      setIsCleared: action,
    });
  }

  get totals() {
    this.tableAtom.reportObserved();
    const { fileCount, similarCount, sizeBytes } = this.table;
    return { fileCount, similarCount, sizeBytes };
  }

  /** For reacting to any change, also one that leaves the totals equal. */
  get changeCount() {
    this.tableAtom.reportObserved();
    return this.table.changeCount;
  }

  /** An observer that calls this reacts only to this group's selection. */
  getSelectedIds(groupId) {
    return computed(() => {
      this.tableAtom.reportObserved();
      return this.table.get(groupId);
    }).get();
  }

  getMembers(group) {
    return describeMembers(group, this.stores.results.data, groupId =>
      this.getSelectedIds(groupId),
    );
  }

  /** @returns {'keepOne' | 'locked' | 'hidden' | null} The reason for a refusal. */
  toggle(group, assetId) {
    return this.change(
      group,
      new Set(toggleItem([...this.table.get(group.id)], assetId)),
    );
  }

  /** "Keep this one". */
  keepInsteadOfBest(group, assetId) {
    return this.change(
      group,
      getSelectionKeeping(
        assetId,
        group,
        this.table.get(group.id),
        this.table.results,
      ),
    );
  }

  clear() {
    this.expireUndo();
    this.stores.results.visibleGroups.forEach(group =>
      this.save(group, EMPTY_SELECTION),
    );
    this.setIsCleared(true);
  }

  undoClear() {
    this.stores.results.visibleGroups
      .filter(group => this.table.get(group.id).size === 0)
      .forEach(group =>
        this.save(group, getDefaultSelection(group, this.table.results)),
      );
    this.setIsCleared(false);
  }

  /** Resets every visible group to its default. Returns a function that undoes it. */
  selectAllButBest() {
    const wasCleared = this.isCleared;
    const undo = this.changeUndoably(this.stores.results.visibleGroups, group =>
      getDefaultSelection(group, this.table.results),
    );
    this.setIsCleared(false);
    return action(() => {
      if (undo()) this.setIsCleared(wasCleared);
    });
  }

  /**
   * Returns an undo function, which leaves alone the groups that were changed
   * again, and returns false once it has expired.
   */
  changeUndoably(groups, getSelection) {
    const generation = this.undoGeneration;
    const changes = groups.map(group => {
      const previousIds = this.table.get(group.id);
      this.save(group, getSelection(group));
      return { group, previousIds, nextIds: this.table.get(group.id) };
    });
    return () => {
      if (generation !== this.undoGeneration) return false;
      changes
        .filter(({ group, nextIds }) => this.table.get(group.id) === nextIds)
        .forEach(({ group, previousIds }) => this.change(group, previousIds));
      return true;
    };
  }

  expireUndo() {
    this.undoGeneration += 1;
    this.stores.toast.dismissAll();
  }

  /** @param {SelectionTable} table From `tableFactory`. */
  replace(table, isCleared) {
    this.table = table;
    this.isCleared = isCleared;
    this.tableAtom.reportChanged();
    this.expireUndo();
  }

  /** @private */
  change(group, selectedIds) {
    return this.stores.hiddenGroups.isHidden(group)
      ? 'hidden'
      : this.save(group, selectedIds);
  }

  /** @private */
  save(group, selectedIds) {
    if (areSetsEqual(selectedIds, this.table.get(group.id))) return null;
    const violation = this.table.set(group, selectedIds);
    if (violation) return violation;
    this.repository.write(group, selectedIds);
    this.tableAtom.reportChanged();
    return null;
  }

  /** @private */
  setIsCleared(isCleared) {
    this.isCleared = isCleared;
    this.repository.writeIsCleared(
      this.stores.results.header.scan.id,
      isCleared,
    );
  }
}
