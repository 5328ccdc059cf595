import { action, makeObservable, observable } from 'mobx';

const MAX_STORED_RUNS = 20;

/** Recent scan runs and the free allowance. */
export class ScanHistoryStore {
  constructor({ stores, repositories }) {
    this.stores = stores;
    this.repository = repositories.scanHistory;
    /** @type {{ completedCount: number, runs: import('@/domain/model').ScanRun[] }} Newest first. */
    this.history = this.repository.read() ?? { completedCount: 0, runs: [] };
    makeObservable(this, { history: observable.ref, saveRun: action });
  }

  get lastRun() {
    return this.history.runs[0] ?? null;
  }

  get completedCount() {
    return this.history.completedCount;
  }

  /** True when the last completed scan's results were not saved, or not read back whole. */
  get areResultsLost() {
    const lastCompletedRun = this.history.runs.find(
      run => run.state === 'completed',
    );
    const { header } = this.stores.results;
    if (!header) return lastCompletedRun !== undefined;
    return (
      !header.isIntact || lastCompletedRun?.startedAt > header.scan.startedAt
    );
  }

  /** A free scan whose results were lost is given back. */
  get isFreeScanUsed() {
    return (
      this.history.runs.some(run => run.countsTowardFree) &&
      !this.areResultsLost
    );
  }

  /** Adds a run, or replaces its earlier state. */
  saveRun(run) {
    const runs = [run, ...this.history.runs.filter(({ id }) => id !== run.id)];
    this.history = {
      completedCount: this.completedCount + (run.state === 'completed' ? 1 : 0),
      runs: runs.filter(
        ({ countsTowardFree }, index) =>
          index < MAX_STORED_RUNS || countsTowardFree,
      ),
    };
    this.repository.write(this.history);
  }

  /** Finishes a run that was `running` when the process died. */
  settleInterruptedRun() {
    const run = this.lastRun;
    if (run?.state !== 'running') return;
    const committedRun = this.stores.results.header?.scan;
    this.saveRun(
      committedRun?.id === run.id
        ? committedRun
        : { ...run, state: 'failed', failureReason: 'interrupted' },
    );
  }
}
