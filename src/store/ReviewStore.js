import { action, computed, makeObservable, observable } from 'mobx';
import { sumSizeBytes, toggleItem } from '@/domain/collections';
import {
  applyExclusions,
  buildDeletionPlan,
  NO_EXCLUSIONS,
} from '@/domain/deletion/deletionPlan';
import { inspectGroups } from '@/domain/deletion/inspectGroups';
import { getDeletableAssets, verifyPlan } from '@/domain/deletion/verifyPlan';
import { summarizeByFolder } from '@/domain/reports/summarizeByFolder';
import { Scheduler } from '@/domain/Scheduler';

const CLOSED_CHECK = {
  state: 'closed',
  plan: [],
  inspections: new Map(),
  errorCode: null,
};

/** The deletion plan as Review shows it. Nothing here reads the entitlement. */
export class ReviewStore {
  /** `state` is `closed`, `checking`, `ready` or `failed`. */
  check = CLOSED_CHECK;
  exclusions = NO_EXCLUSIONS;
  abortController = null;

  constructor({ stores, mediaLibrary, repositories, dialog }) {
    this.stores = stores;
    this.mediaLibrary = mediaLibrary;
    this.fingerprints = repositories.fingerprints;
    this.dialog = dialog;
    makeObservable(this, {
      check: observable.ref,
      exclusions: observable.ref,
      allEntries: computed({ keepAlive: true }),
      entries: computed({ keepAlive: true }),
      deletableAssets: computed({ keepAlive: true }),
      folders: computed,
      open: action,
      toggleFolder: action,
      toggleSimilar: action,
      setCheck: action,
    });
  }

  get state() {
    return this.check.state;
  }

  get supportsTrash() {
    return this.mediaLibrary.deletionPolicy.supportsTrash;
  }

  /** Apple Photos, the only library with a trash, also has cloud-only and multi-file assets. */
  get isApplePhotosLibrary() {
    return this.supportsTrash;
  }

  get hasInvisibleFiles() {
    return [...this.check.inspections.values()].some(
      ({ state }) => state === 'invisible',
    );
  }

  /** The verified plan before "Leave out". */
  get allEntries() {
    return verifyPlan(
      this.check.plan,
      this.check.inspections,
      this.dialog.inFlightIds,
    );
  }

  /** The verified plan after "Leave out". Similar groups come first. */
  get entries() {
    if (this.exclusions === NO_EXCLUSIONS) return this.allEntries;
    const plan = applyExclusions(this.check.plan, this.exclusions);
    return verifyPlan(plan, this.check.inspections, this.dialog.inFlightIds);
  }

  get deletableAssets() {
    return getDeletableAssets(this.entries);
  }

  get sizeBytes() {
    return sumSizeBytes(this.deletableAssets);
  }

  get dialogCount() {
    return Math.ceil(
      this.deletableAssets.length /
        this.mediaLibrary.deletionPolicy.maxBatchSize,
    );
  }

  /** What each folder loses, or would lose if it were not left out. */
  get folders() {
    const { isSimilarExcluded } = this.exclusions;
    const entries = this.allEntries.filter(
      ({ group }) => !isSimilarExcluded || group.kind !== 'similar',
    );
    return summarizeByFolder(getDeletableAssets(entries));
  }

  /** Derives the plan from the current selections. */
  buildPlan() {
    const { results, selection } = this.stores;
    const { similar, identical } = results.groupsByKind;
    return buildDeletionPlan([...similar, ...identical], selection.table);
  }

  open() {
    this.exclusions = NO_EXCLUSIONS;
    return this.runCheck();
  }

  /** Checks the library again, if Review is open. */
  async refresh() {
    if (this.state !== 'closed') await this.runCheck();
  }

  close() {
    this.abortController?.abort();
    this.setCheck({ state: 'closed' });
  }

  toggleFolder(folder) {
    this.exclusions = {
      ...this.exclusions,
      folders: toggleItem(this.exclusions.folders, folder),
    };
  }

  toggleSimilar() {
    this.exclusions = {
      ...this.exclusions,
      isSimilarExcluded: !this.exclusions.isSimilarExcluded,
    };
  }

  /** Shows that the library could not be checked. */
  async reportFailure(error) {
    this.setCheck({ state: 'failed', errorCode: error.code });
    await this.stores.permission.refresh();
  }

  /** @private */
  async runCheck() {
    this.abortController?.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.setCheck({ state: 'checking' });
    try {
      const plan = this.buildPlan();
      const inspections = await inspectGroups(
        plan.map(entry => entry.group),
        {
          results: this.stores.results.data,
          mediaLibrary: this.mediaLibrary,
          fingerprints: this.fingerprints,
          scheduler: new Scheduler(signal),
        },
      );
      if (!signal.aborted) this.setCheck({ state: 'ready', plan, inspections });
    } catch (error) {
      if (!signal.aborted) await this.reportFailure(error);
    }
  }

  /** @private */
  setCheck(fields) {
    this.check = { ...CLOSED_CHECK, ...fields };
  }
}
