import { action, makeObservable, observable } from 'mobx';

/**
 * @typedef {object} Toast
 * @property {number} id
 * @property {string} message
 * @property {() => void} [onUndo]
 * @property {boolean} [isPersistent] Has no timeout, and returns after a
 *   temporary toast.
 */

/** The one visible toast. It can outlive the screen that showed it. */
export class ToastStore {
  /** @type {Toast | null} */
  current = null;
  persistentToast = null;
  nextId = 1;

  constructor() {
    makeObservable(this, {
      current: observable.ref,
      show: action,
      dismiss: action.bound,
      dismissAll: action.bound,
    });
  }

  /** @param {Omit<Toast, 'id'>} toast */
  show(toast) {
    this.current = { ...toast, id: this.nextId };
    this.nextId += 1;
    if (toast.isPersistent) this.persistentToast = this.current;
  }

  dismiss() {
    if (this.current === this.persistentToast) this.persistentToast = null;
    this.current = this.persistentToast;
  }

  dismissAll() {
    this.persistentToast = null;
    this.current = null;
  }
}
