import { action, computed, makeObservable, observable } from 'mobx';
import { toggleItem } from '@/domain/collections';
import { summarizeByFolder } from '@/domain/reports/summarizeByFolder';
import { listLibrary } from '@/domain/scan/listLibrary';
import { parseFilterForm } from '@/domain/scan/parseFilterForm';
import { createFilterPredicate } from '@/domain/scan/scanFilter';
import { Scheduler } from '@/domain/Scheduler';

const DEFAULT_FORM = {
  similarityEnabled: true,
  // Null follows the default in Settings.
  strictness: null,
  minSizeText: '',
  maxSizeText: '',
  from: null,
  to: null,
  folders: [],
};

/** The Scan Options form, and the library listing behind its live counts. */
export class ScanOptionsStore {
  form = DEFAULT_FORM;
  /** @type {'loading' | 'ready' | 'failed'} */
  listingState = 'loading';
  assets = [];
  abortController = null;

  constructor({ stores, mediaLibrary }) {
    this.stores = stores;
    this.mediaLibrary = mediaLibrary;
    makeObservable(this, {
      form: observable.ref,
      listingState: observable,
      assets: observable.ref,
      parsedFilter: computed.struct,
      listedFolders: computed,
      matchCount: computed,
      update: action,
      setListing: action,
    });
  }

  get strictness() {
    return (
      this.form.strictness ?? this.stores.settings.values.defaultStrictness
    );
  }

  get parsedFilter() {
    return parseFilterForm(this.form);
  }

  /** The argument of `ScanStore.start`. */
  get options() {
    return {
      similarityEnabled: this.form.similarityEnabled,
      strictness: this.strictness,
      filter: this.parsedFilter.filter,
    };
  }

  /** Includes ticked folders that are not listed, so that they can be unticked. */
  get folders() {
    const listedNames = new Set(this.listedFolders.map(({ folder }) => folder));
    const unlistedFolders = this.form.folders
      .filter(folder => !listedNames.has(folder))
      .map(folder => ({ folder, fileCount: 0 }));
    return [...this.listedFolders, ...unlistedFolders];
  }

  /** Null until the library is listed, and while the form is invalid. */
  get matchCount() {
    const { filter, isValid } = this.parsedFilter;
    if (this.listingState !== 'ready' || !isValid) return null;
    return this.assets.filter(createFilterPredicate(filter)).length;
  }

  get canStart() {
    return this.parsedFilter.isValid && this.matchCount !== 0;
  }

  update(changes) {
    this.form = { ...this.form, ...changes };
  }

  toggleFolder(folder) {
    this.update({ folders: toggleItem(this.form.folders, folder) });
  }

  reset() {
    this.update(DEFAULT_FORM);
  }

  async open() {
    this.close();
    this.update({ strictness: null });
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    try {
      const { assetsById } = await listLibrary({
        mediaLibrary: this.mediaLibrary,
        scheduler: new Scheduler(signal),
      });
      this.setListing('ready', [...assetsById.values()]);
    } catch {
      if (!signal.aborted) this.setListing('failed', []);
    }
  }

  /** Stops the listing and releases its memory. */
  close() {
    this.abortController?.abort();
    this.setListing('loading', []);
  }

  /** @private */
  get listedFolders() {
    return summarizeByFolder(this.assets).sort(
      (first, second) => second.fileCount - first.fileCount,
    );
  }

  /** @private */
  setListing(listingState, assets) {
    this.listingState = listingState;
    this.assets = assets;
  }
}
