import { makeObservable, observable, runInAction } from 'mobx';

/** What happens at launch and on each return to the foreground. */
export class LifecycleStore {
  isReady = false;

  constructor({ stores }) {
    this.stores = stores;
    makeObservable(this, { isReady: observable });
  }

  async launch() {
    const { permission, scanHistory, deletion } = this.stores;
    scanHistory.settleInterruptedRun();
    await permission.refresh();
    runInAction(() => {
      this.isReady = true;
    });
    await deletion.recoverStoredAttempt();
  }

  /** Another app, or the system settings, may have changed the library. */
  async handleForeground() {
    const { permission, review, deletion } = this.stores;
    await permission.refresh();
    // Closing the system's deletion dialog is also a return to the foreground.
    if (deletion.isBusy) return;
    if (permission.isGranted) await deletion.retrySettlement();
    await review.refresh();
  }
}
