import {
  action,
  computed,
  makeObservable,
  observable,
  runInAction,
} from 'mobx';
import { buildReport } from '@/domain/reports/buildReport';
import { sortGroups } from '@/domain/results/sortGroups';
import { summarizeResults } from '@/domain/results/summarizeResults';
import { Scheduler } from '@/domain/Scheduler';

/**
 * The last completed scan. Launch reads only `header`; the screens that show
 * groups call `load` first.
 */
export class ResultsStore {
  /** @type {import('@/domain/results/ScanResults').ScanResults | null} Null until loaded. */
  data = null;
  /** @type {import('@/domain/results/sortGroups').GroupOrder} */
  order = 'largest';
  /** False when `data` may exist only in memory. */
  arePagesWritten = true;
  loadPromise = null;

  constructor({ stores, repositories, createId }) {
    this.stores = stores;
    this.repository = repositories.results;
    this.createId = createId;
    /** @type {import('@/services/storage/ResultsRepository').ResultsHeader | null} */
    this.header = this.repository.readHeader();
    makeObservable(this, {
      header: observable.ref,
      data: observable.ref,
      order: observable,
      visibleGroups: computed({ keepAlive: true }),
      groupsByKind: computed({ keepAlive: true }),
      report: computed,
      setOrder: action,
      commitPages: action,
      refreshSummary: action,
    });
  }

  get isLoading() {
    return this.header !== null && this.data === null;
  }

  get visibleGroups() {
    return this.data
      ? this.stores.hiddenGroups.filterVisible(this.data.getGroups())
      : [];
  }

  /** The visible groups of each kind, in the chosen order. */
  get groupsByKind() {
    const groups = sortGroups(this.visibleGroups, this.order, this.data);
    return {
      identical: groups.filter(group => group.kind === 'identical'),
      similar: groups.filter(group => group.kind === 'similar'),
    };
  }

  /** Null without results, and when a lost page would make the parts disagree. */
  get report() {
    return this.data && this.header.isIntact
      ? buildReport(this.data, this.visibleGroups)
      : null;
  }

  setOrder(order) {
    this.order = order;
  }

  /** Reads the stored groups and their selections, once. */
  async load() {
    if (!this.isLoading) return;
    this.loadPromise ??= this.readStoredResults();
    await this.loadPromise;
  }

  /** Writes `results` under a new revision, to pass to a commit method. */
  async writePages(results, scheduler) {
    return {
      results,
      ...(await this.repository.writePages(
        this.createId(),
        results,
        scheduler,
      )),
    };
  }

  commitScan(scan, pages) {
    const foundGroupCount = pages.results.groupsById.size;
    this.commitPages(pages, {
      scan,
      foundGroupCount,
      deletedBytes: 0,
      isIntact: true,
    });
  }

  commitDeletion(deletedBytes, pages) {
    this.commitPages(pages, {
      deletedBytes: this.header.deletedBytes + deletedBytes,
    });
  }

  refreshSummary() {
    if (!this.data) return;
    this.header = {
      ...this.header,
      summary: summarizeResults(this.data, this.visibleGroups),
    };
    // Pages that no stored header points to are removed as stale, so after one
    // failed write no later header may point to them.
    this.arePagesWritten &&= this.repository.writeHeader(this.header);
  }

  /** @private */
  commitPages({ results, pointer, isWritten }, headerFields) {
    this.data = results;
    this.arePagesWritten = isWritten;
    this.header = { ...this.header, ...pointer, ...headerFields };
    this.refreshSummary();
  }

  /** @private */
  async readStoredResults() {
    const { selection } = this.stores;
    const scheduler = new Scheduler();
    const { results, isIntact } = await this.repository.readPages(
      this.header,
      scheduler,
    );
    const { table, isCleared } = await selection.tableFactory.readStored(
      this.header.scan.id,
      results,
      scheduler,
    );
    // A scan can complete while the pages are being read.
    if (!this.isLoading) return;
    runInAction(() => {
      this.commitPages(
        { results, isWritten: true },
        { isIntact: isIntact && this.header.isIntact },
      );
      selection.replace(table, isCleared);
    });
  }
}
