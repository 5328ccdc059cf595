import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createNativeError } from './createNativeError';

const PRODUCT_ID = 'app.keepone.premium';

/**
 * The native `ExpoIap` module, as ExpoIapModule.kt and ExpoIapModule.swift
 * present it to the JavaScript of expo-iap.
 */
export class SimulatedStore {
  emitter = new EventEmitter();
  /** expo-iap drops an iOS event whose id any earlier test has delivered. */
  transactionId = randomUUID();
  isConnected = false;
  isBillingAvailable = true;
  isOffline = false;
  hasProduct = true;
  /** A purchase state, or the error code of the next request. */
  purchaseOutcome = 'purchased';
  ownedPurchases = [];
  finishedTokens = [];

  /** @param {'android' | 'ios'} platform */
  constructor(platform) {
    this.platform = platform;
    this.isAndroid = platform === 'android';
  }

  buildPurchase(fields) {
    return {
      id: this.transactionId,
      transactionId: this.transactionId,
      productId: PRODUCT_ID,
      purchaseToken: 'token-1',
      purchaseState: 'purchased',
      transactionDate: 1_772_539_200_000,
      quantity: 1,
      isAutoRenewing: false,
      ...(this.isAndroid
        ? { store: 'google', isAcknowledgedAndroid: false }
        : { store: 'apple' }),
      ...fields,
    };
  }

  emitPurchase(purchase) {
    this.emitter.emit('purchase-updated', purchase);
  }

  /** A failure both emits an event and rejects with a JSON envelope. */
  raiseError(code) {
    const payload = { code, message: code, platform: this.platform };
    this.emitter.emit('purchase-error', payload);
    throw createNativeError(
      code,
      `OPENIAP_ERROR_JSON:${JSON.stringify(payload)}`,
    );
  }

  requireConnection() {
    if (!this.isConnected) {
      this.raiseError('not-prepared');
    }
  }

  addListener(eventName, listener) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  async initConnection() {
    if (!this.isBillingAvailable) {
      throw createNativeError('init-connection');
    }
    this.isConnected = true;
    return true;
  }

  async fetchProducts(...parameters) {
    this.requireConnection();
    if (this.isOffline) {
      this.raiseError('query-product');
    }
    const [id] = this.isAndroid ? parameters[1] : parameters[0].skus;
    const product = { id, platform: this.platform, type: 'in-app' };
    if (this.hasProduct && id === PRODUCT_ID) {
      return [{ ...product, displayPrice: '4,99 €' }];
    }
    return this.isAndroid ? [{ ...product, displayPrice: '' }] : [];
  }

  async requestPurchase(payload) {
    this.requireConnection();
    const purchaseState = this.purchaseOutcome;
    if (purchaseState === 'pending' && !this.isAndroid) {
      this.raiseError('deferred-payment');
    }
    if (purchaseState !== 'purchased' && purchaseState !== 'pending') {
      this.raiseError(this.purchaseOutcome);
    }
    const productId = this.isAndroid
      ? payload.skus[0]
      : payload.request.apple.sku;
    const purchase = this.buildPurchase({ productId, purchaseState });
    // The order of the event and the result is undefined, so each platform
    // simulates one order.
    if (this.isAndroid) {
      this.emitPurchase(purchase);
      return [purchase];
    }
    setTimeout(() => this.emitPurchase(purchase), 0);
    return purchase;
  }

  async syncIOS() {
    if (this.isOffline) {
      throw createNativeError('ERR_UNEXPECTED');
    }
    return true;
  }

  /** Both stores answer from a local cache when offline. */
  async getAvailableItems() {
    this.requireConnection();
    return this.ownedPurchases;
  }

  async finishTransaction({ purchaseToken }) {
    this.recordFinish(purchaseToken);
  }

  async acknowledgePurchaseAndroid(purchaseToken) {
    this.recordFinish(purchaseToken);
  }

  recordFinish(purchaseToken) {
    this.finishedTokens.push(purchaseToken);
  }
}
