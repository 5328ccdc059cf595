const PURCHASE_TOKEN = 'fake-purchase-token';

const EVENTS_BY_MODE = {
  succeed: { type: 'purchased', purchaseToken: PURCHASE_TOKEN },
  pending: { type: 'pending' },
  fail: { type: 'failed', reason: 'refused' },
  cancel: { type: 'failed', reason: 'cancelled' },
  offline: { type: 'failed', reason: 'unreachable' },
};

/** A `BillingService` with a fixed price and no store behind it. */
export class FakeBilling {
  listeners = new Set();

  /**
   * @param {object} [options]
   * @param {keyof typeof EVENTS_BY_MODE} [options.mode] How a purchase ends.
   * @param {boolean} [options.isOwned] The store account owns the product.
   * @param {() => Promise<void>} [options.waitForStore] Simulates latency.
   */
  constructor({
    mode = 'succeed',
    isOwned = false,
    waitForStore = async () => {},
  } = {}) {
    this.mode = mode;
    this.isOwned = isOwned;
    this.waitForStore = waitForStore;
  }

  async getProduct() {
    await this.connect();
    return { displayPrice: '$4.99' };
  }

  async buy() {
    await this.waitForStore();
    this.isOwned ||= this.mode === 'succeed';
    this.emit(EVENTS_BY_MODE[this.mode]);
  }

  async restore() {
    await this.connect();
    this.emitOwnedPurchase();
    return this.isOwned;
  }

  onPurchaseUpdate(listener) {
    this.listeners.add(listener);
    if (this.mode !== 'offline') this.emitOwnedPurchase();
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Completes a purchase outside `buy`, as a pending payment does. */
  completePurchase() {
    this.isOwned = true;
    this.emit(EVENTS_BY_MODE.succeed);
  }

  async connect() {
    await this.waitForStore();
    if (this.mode === 'offline') {
      throw new Error('The store is unreachable: mode is offline');
    }
  }

  emitOwnedPurchase() {
    if (this.isOwned)
      this.emit({ type: 'restored', purchaseToken: PURCHASE_TOKEN });
  }

  emit(event) {
    this.listeners.forEach(listener => listener(event));
  }
}
