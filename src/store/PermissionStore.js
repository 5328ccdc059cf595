import { makeObservable, observable, runInAction } from 'mobx';
import { isPermissionGranted } from '@/domain/permission';

export class PermissionStore {
  /** @type {import('@/services/interfaces').PermissionStatus} */
  status = 'undetermined';

  constructor({ stores, mediaLibrary }) {
    this.stores = stores;
    this.mediaLibrary = mediaLibrary;
    makeObservable(this, { status: observable });
  }

  get isGranted() {
    return isPermissionGranted(this.status);
  }

  get isPartial() {
    return this.status === 'partial';
  }

  /** A dismissal lasts until the next launch. */
  get isPartialBannerVisible() {
    const { values, valuesAtLaunch } = this.stores.settings;
    return (
      this.isPartial &&
      values.partialBannerDismissedAt ===
        valuesAtLaunch.partialBannerDismissedAt
    );
  }

  dismissPartialBanner() {
    this.stores.settings.update({
      partialBannerDismissedAt: new Date().toISOString(),
    });
  }

  /** Never prompts. */
  refresh() {
    return this.updateStatus(this.mediaLibrary.getPermissionStatus());
  }

  /** Prompts, so call it only from a tap. */
  request() {
    return this.updateStatus(this.mediaLibrary.requestPermission());
  }

  openSystemSettings() {
    return this.mediaLibrary.openSystemSettings();
  }

  /**
   * A failed call keeps the last known status. That is only for display: a scan
   * and a deletion each check the permission themselves.
   *
   * @private
   */
  async updateStatus(statusPromise) {
    const status = await statusPromise.catch(() => this.status);
    runInAction(() => {
      this.status = status;
    });
  }
}
