import { action, makeObservable, observable } from 'mobx';

/**
 * @typedef {object} Toast
 * @property {number} id
 * @property {string} message
 * @property {() => void} [onUndo]
 * @property {boolean} [isPersistent] Stays until it is dismissed or replaced.
 */

/** The one visible toast. It outlives the screen that showed it. */
export class ToastStore {
  /** @type {Toast | null} */
  current = null;
  nextId = 1;

  constructor() {
    makeObservable(this, {
      current: observable.ref,
      show: action,
      dismiss: action.bound,
    });
  }

  /** @param {Omit<Toast, 'id'>} toast */
  show(toast) {
    this.current = { ...toast, id: this.nextId };
    this.nextId += 1;
  }

  dismiss() {
    this.current = null;
  }
}
