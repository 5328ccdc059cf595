import { action, makeObservable, observable } from 'mobx';

/** @type {import('@/domain/model').Settings} */
const DEFAULT_SETTINGS = {
  defaultStrictness: 'normal',
  partialBannerDismissedAt: null,
};

export class SettingsStore {
  constructor({ repositories }) {
    this.repository = repositories.settings;
    this.valuesAtLaunch = this.repository.read() ?? DEFAULT_SETTINGS;
    this.values = this.valuesAtLaunch;
    makeObservable(this, { values: observable.ref, update: action });
  }

  /** @param {Partial<import('@/domain/model').Settings>} changes */
  update(changes) {
    this.values = { ...this.values, ...changes };
    this.repository.write(this.values);
  }
}
