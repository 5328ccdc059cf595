import { action, makeObservable, observable, runInAction } from 'mobx';
import { buildOutcome } from '@/domain/deletion/buildOutcome';
import { applyExclusions } from '@/domain/deletion/deletionPlan';
import { DeletionRun } from '@/domain/deletion/DeletionRun';
import { getLibraryChanges } from '@/domain/deletion/getLibraryChanges';
import { applyLibraryChanges } from '@/domain/results/applyLibraryChanges';
import { Scheduler } from '@/domain/Scheduler';

/** Deletion attempts and their outcome. Nothing here reads the entitlement. */
export class DeletionStore {
  /** @type {'verifying' | 'waiting' | 'settling' | null} */
  activity = null;
  /** Zero-based index of the system dialog that is open. */
  dialogIndex = 0;
  /** @type {import('@/domain/deletion/buildOutcome').Outcome | null} */
  outcome = null;
  /** @type {DeletionRun | null} */
  unsettledRun = null;

  constructor({ stores, mediaLibrary, repositories, dialog, createId }) {
    this.stores = stores;
    this.mediaLibrary = mediaLibrary;
    this.repositories = repositories;
    this.dialog = dialog;
    this.createId = createId;
    makeObservable(this, {
      activity: observable,
      dialogIndex: observable,
      outcome: observable.ref,
      setActivity: action,
      showOutcome: action,
    });
  }

  get isBusy() {
    return this.activity !== null;
  }

  /** Deletes the files that Review shows, after checking them once more. */
  async deleteReviewed() {
    const { review, scan, selection } = this.stores;
    if (this.isBusy || scan.isRunning || review.state !== 'ready') return;
    this.setActivity('verifying');
    selection.expireUndo();

    const approvedIds = new Set(review.deletableAssets.map(asset => asset.id));
    const plan = applyExclusions(review.buildPlan(), review.exclusions);
    const run = this.createRun(this.createAttempt(plan));
    let assets = null;
    try {
      assets = await run.verify(plan, approvedIds);
      await run.send(plan, assets, dialogIndex =>
        this.setActivity('waiting', dialogIndex),
      );
    } catch (error) {
      // Before the first dialog there is nothing to settle.
      if (assets === null) {
        this.setActivity(null);
        await review.reportFailure(error);
        return;
      }
    }
    await this.settle(run);
  }

  /** For a system dialog whose response never arrives. */
  stopWaiting() {
    this.dialog.abandon();
  }

  /** Settles an attempt that was open when the process died. */
  async recoverStoredAttempt() {
    const { results } = this.stores;
    const attempt = this.repositories.deletionAttempt.read();
    if (!attempt) return;
    this.setActivity('settling');
    await results.load();
    if (
      attempt.resultsRevision === results.header?.revision &&
      this.areReferencesValid(attempt)
    ) {
      await this.settle(this.createRun(attempt));
    } else {
      this.repositories.deletionAttempt.remove();
      this.setActivity(null);
    }
  }

  async retrySettlement() {
    if (this.unsettledRun && !this.isBusy && !this.stores.scan.isRunning) {
      await this.settle(this.unsettledRun);
    }
  }

  /** @private False when the attempt names a group or a file of a lost page. */
  areReferencesValid({ requestedIds, keptIdByGroupId }) {
    const { data } = this.stores.results;
    return (
      requestedIds.every(assetId => data.getAsset(assetId)) &&
      Object.entries(keptIdByGroupId).every(
        ([groupId, keptId]) => data.getGroup(groupId) && data.getAsset(keptId),
      )
    );
  }

  /** @private */
  createAttempt(plan) {
    return {
      id: this.createId(),
      at: new Date().toISOString(),
      resultsRevision: this.stores.results.header.revision,
      requestedIds: plan.flatMap(entry => entry.targets).map(asset => asset.id),
      keptIdByGroupId: {},
      openRequest: null,
      results: [],
    };
  }

  /** @private */
  createRun(attempt) {
    return new DeletionRun(attempt, {
      results: this.stores.results.data,
      mediaLibrary: this.mediaLibrary,
      fingerprints: this.repositories.fingerprints,
      scheduler: new Scheduler(),
      dialog: this.dialog,
      saveAttempt: this.repositories.deletionAttempt.write,
    });
  }

  /** @private */
  async settle(run) {
    this.setActivity('settling');
    try {
      await run.settle();
      this.unsettledRun = null;
    } catch {
      this.unsettledRun = run;
    }
    await this.stores.permission.refresh();

    const outcome = buildOutcome(run.attempt, run.context.results);
    if (outcome.isSettled) {
      await this.updateResults(run, outcome.deletedBytes);
      this.repositories.deletionAttempt.remove();
    }
    this.showOutcome(outcome);
  }

  /** @private */
  async updateResults(run, deletedBytes) {
    const { results, selection } = this.stores;
    const { results: reviewedResults, scheduler } = run.context;
    // A later scan already reflects the deletion.
    if (results.data !== reviewedResults) return;

    const changes = getLibraryChanges(run);
    const nextResults = await applyLibraryChanges(
      reviewedResults,
      changes,
      scheduler,
    );
    const table = await selection.tableFactory.writeRemaining(
      nextResults,
      changes,
      scheduler,
    );
    const pages = await results.writePages(nextResults, scheduler);
    runInAction(() => {
      results.commitDeletion(deletedBytes, pages);
      selection.replace(table, selection.isCleared);
    });
  }

  /** @private */
  showOutcome(outcome) {
    this.outcome = outcome;
    this.activity = null;
    this.stores.review.close();
  }

  /** @private */
  setActivity(activity, dialogIndex = 0) {
    this.activity = activity;
    this.dialogIndex = dialogIndex;
  }
}
