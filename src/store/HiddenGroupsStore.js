import { action, makeObservable, observable } from 'mobx';
import {
  addHiddenGroup,
  createHiddenGroupMatcher,
} from '@/domain/selection/hiddenGroups';
import { EMPTY_SELECTION } from '@/domain/selection/SelectionTable';

/** The groups that the user chose to keep whole. They outlast a scan. */
export class HiddenGroupsStore {
  constructor({ stores, repositories }) {
    this.stores = stores;
    this.repository = repositories.hiddenGroups;
    /** @type {import('@/domain/selection/hiddenGroups').HiddenGroup[]} */
    this.records = this.repository.read() ?? [];
    this.findRecords = createHiddenGroupMatcher(this.records);
    makeObservable(this, {
      records: observable.ref,
      findRecords: observable.ref,
      hide: action,
      setRecords: action,
    });
  }

  get count() {
    return this.records.length;
  }

  isHidden(group) {
    return this.findRecords(group).length > 0;
  }

  /** Returns the groups that are not hidden. */
  filterVisible(groups) {
    const { findRecords } = this;
    return groups.filter(group => findRecords(group).length === 0);
  }

  /** "Keep all". Returns a function that undoes it. */
  hide(group) {
    const { results, selection } = this.stores;
    const restoreSelection = selection.changeUndoably(
      [group],
      () => EMPTY_SELECTION,
    );
    this.setRecords(addHiddenGroup(this.records, group, results.data));
    return action(() => {
      this.show(group);
      restoreSelection();
    });
  }

  /** The group returns with nothing selected. */
  show(group) {
    const matchingRecords = this.findRecords(group);
    this.setRecords(
      this.records.filter(record => !matchingRecords.includes(record)),
    );
  }

  async showAll() {
    await this.stores.results.load();
    this.setRecords([]);
  }

  /** @private */
  setRecords(records) {
    this.records = records;
    this.findRecords = createHiddenGroupMatcher(records);
    this.repository.write(records);
    this.stores.results.refreshSummary();
  }
}
