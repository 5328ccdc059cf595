import { action, makeObservable, observable, when } from 'mobx';
import { runScan } from '@/domain/scan/runScan';
import { Scheduler } from '@/domain/Scheduler';

const PROGRESS_INTERVAL_MS = 100;

const FAILURE_REASONS = [
  'permissionDenied',
  'noPhotos',
  'unreadable',
  'timeout',
];

/** @type {import('@/domain/scan/runScan').ScanProgress} */
const INITIAL_PROGRESS = {
  phase: 'listing',
  processedCount: 0,
  totalCount: null,
  listedCount: 0,
  candidateCount: 0,
  bytesHashed: 0,
  currentAsset: null,
};

const FREE_OPTIONS = {
  similarityEnabled: false,
  strictness: 'normal',
  filter: null,
};

/** The running scan and its progress. */
export class ScanStore {
  progress = INITIAL_PROGRESS;
  abortController = null;
  progressTimer = null;

  constructor({ stores, mediaLibrary, repositories, createId }) {
    this.stores = stores;
    this.mediaLibrary = mediaLibrary;
    this.repositories = repositories;
    this.createId = createId;
    makeObservable(this, {
      progress: observable.ref,
      publishProgress: action,
      commit: action,
    });
  }

  /** The running scan, or the last one. */
  get run() {
    return this.stores.scanHistory.lastRun;
  }

  get isRunning() {
    return this.run?.state === 'running';
  }

  get isAllowed() {
    return (
      this.stores.purchase.isPremium || !this.stores.scanHistory.isFreeScanUsed
    );
  }

  /** Never rejects: a failure is recorded in `run`. Options need premium. */
  async start(options = FREE_OPTIONS) {
    if (this.isRunning || !this.isAllowed) return;
    const run = this.createRun(
      this.stores.purchase.isPremium ? options : FREE_OPTIONS,
    );
    const progress = { ...INITIAL_PROGRESS };
    this.abortController = new AbortController();
    const scheduler = new Scheduler(this.abortController.signal);
    this.publishProgress(progress);
    this.progressTimer = setInterval(
      () => this.publishProgress(progress),
      PROGRESS_INTERVAL_MS,
    );
    this.stores.scanHistory.saveRun(run);

    try {
      await this.execute(run, scheduler, changes =>
        Object.assign(progress, changes),
      );
    } catch (error) {
      if (scheduler.signal.aborted) return;
      const failureReason = FAILURE_REASONS.includes(error.code)
        ? error.code
        : 'unexpected';
      this.finish({ state: 'failed', failureReason });
      await this.stores.permission.refresh();
    }
  }

  /** Takes effect at once, even while a native call is in progress. */
  cancel() {
    if (this.isRunning) this.finish({ state: 'cancelled' });
  }

  /** @private */
  createRun({ similarityEnabled, strictness, filter }) {
    return {
      id: this.createId(),
      startedAt: new Date().toISOString(),
      finishedAt: null,
      state: 'running',
      failureReason: null,
      accessScope: this.stores.permission.isPartial ? 'partial' : 'full',
      similarityEnabled,
      strictness,
      filter,
      filesScanned: 0,
      filesSkipped: 0,
      countsTowardFree: false,
    };
  }

  /** @private */
  async execute(run, scheduler, onProgress) {
    const { mediaLibrary, createId, repositories, stores } = this;
    const { fingerprints } = repositories;
    // A deletion that is being settled replaces the results too.
    await when(() => !stores.deletion.isBusy);
    const output = await runScan(run, {
      mediaLibrary,
      fingerprints,
      createId,
      scheduler,
      onProgress,
    });
    const pages = await stores.results.writePages(output.results, scheduler);
    const selections = await stores.selection.tableFactory.writeDefaults(
      output.results,
      scheduler,
    );
    await scheduler.checkpoint();
    this.commit(output, pages, selections);

    await repositories.removeStaleRecords({
      // Under partial access, an unlisted photo may only be invisible.
      isAssetRemoved: assetId =>
        output.accessScope === 'full' && !output.listedAssetsById.has(assetId),
      scheduler: new Scheduler(),
    });
  }

  /** @private */
  commit({ results, accessScope, filesScanned }, pages, selections) {
    const completedRun = {
      ...this.run,
      state: 'completed',
      finishedAt: new Date().toISOString(),
      accessScope,
      filesScanned,
      filesSkipped: results.skippedFiles.length,
      countsTowardFree: !this.stores.scanHistory.isFreeScanUsed,
    };
    this.stores.results.commitScan(completedRun, pages);
    this.stores.selection.replace(selections, false);
    this.finish(completedRun);
  }

  /** @private */
  finish(runChanges) {
    this.abortController.abort();
    clearInterval(this.progressTimer);
    this.stores.scanHistory.saveRun({
      ...this.run,
      finishedAt: new Date().toISOString(),
      ...runChanges,
    });
  }

  /** @private */
  publishProgress(progress) {
    this.progress = { ...progress };
  }
}
