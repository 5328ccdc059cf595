import { action, makeObservable, observable, runInAction } from 'mobx';
import pTimeout from 'p-timeout';

const PRODUCT_TIMEOUT_MS = 20_000;
// A restore can include the store's sign-in dialog.
const RESTORE_TIMEOUT_MS = 120_000;

/** @type {import('@/domain/model').Entitlement} */
const FREE_ENTITLEMENT = {
  premium: false,
  purchaseToken: null,
  verifiedAt: null,
};

/** The entitlement and the purchase flow. Nothing here revokes an entitlement. */
export class PurchaseStore {
  /** @type {string | null} */
  displayPrice = null;
  /** @type {'loadingPrice' | 'buying' | 'restoring' | null} */
  activity = null;
  /** @type {'unreachable' | 'nothingToRestore' | 'restored' | null} Result of the last request. */
  notice = null;
  isPending = false;

  constructor({ billing, repositories }) {
    this.billing = billing;
    this.repository = repositories.entitlement;
    this.entitlement = this.repository.read() ?? FREE_ENTITLEMENT;
    makeObservable(this, {
      entitlement: observable.ref,
      displayPrice: observable,
      activity: observable,
      notice: observable,
      isPending: observable,
      handleEvent: action,
      setActivity: action,
    });
  }

  get isPremium() {
    return this.entitlement.premium;
  }

  /** Listens for purchase events. Returns the unsubscribe function. */
  subscribe() {
    return this.billing.onPurchaseUpdate(event => this.handleEvent(event));
  }

  async loadPrice() {
    if (this.activity) return;
    this.setActivity('loadingPrice');
    try {
      const product = await pTimeout(this.billing.getProduct(), {
        milliseconds: PRODUCT_TIMEOUT_MS,
      });
      runInAction(() => {
        this.displayPrice = product.displayPrice;
      });
      this.setActivity(null);
    } catch {
      this.setActivity(null, 'unreachable');
    }
  }

  async buy() {
    if (this.activity) return;
    this.setActivity('buying');
    await this.billing.buy();
  }

  async restore() {
    if (this.activity) return;
    this.setActivity('restoring');
    try {
      const isOwned = await pTimeout(this.billing.restore(), {
        milliseconds: RESTORE_TIMEOUT_MS,
      });
      this.setActivity(null, isOwned ? 'restored' : 'nothingToRestore');
    } catch {
      this.setActivity(null, 'unreachable');
    }
  }

  /**
   * @private
   * @param {import('@/services/interfaces').PurchaseEvent} event
   */
  handleEvent(event) {
    if (event.type === 'purchased' || event.type === 'restored') {
      this.entitlement = {
        premium: true,
        purchaseToken: event.purchaseToken,
        verifiedAt: new Date().toISOString(),
      };
      this.repository.write(this.entitlement);
    }
    // An unreachable store says nothing about a payment that is pending.
    if (event.reason !== 'unreachable') {
      this.isPending = event.type === 'pending';
    }
    if (this.activity === 'buying') {
      const isError = event.type === 'failed' && event.reason !== 'cancelled';
      this.setActivity(null, isError ? 'unreachable' : null);
    }
  }

  /** @private */
  setActivity(activity, notice = null) {
    this.activity = activity;
    this.notice = notice;
  }
}
