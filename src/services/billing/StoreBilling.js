import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { convertErrorToEvent } from './convertErrorToEvent';

/** The non-consumable product, under the same id in both stores. */
const PREMIUM_PRODUCT_ID = 'app.keepone.premium';

function findPremiumPurchase(purchases) {
  return purchases.find(
    ({ productId, purchaseState }) =>
      productId === PREMIUM_PRODUCT_ID &&
      (purchaseState === 'purchased' || purchaseState === 'pending'),
  );
}

/**
 * The `BillingService` of Google Play Billing and StoreKit.
 *
 * Every operation starts with the idempotent `initConnection`, because Play
 * can disconnect at any time. No error listener is registered: a failed
 * purchase also rejects its promise, and on iOS that listener fires for failed
 * product queries too.
 */
export class StoreBilling {
  listeners = new Set();
  /** A purchase arrives twice, as an event and as the result of its request. */
  lastReportedKey = null;

  async getProduct() {
    await initConnection();
    const [product] = await fetchProducts({
      skus: [PREMIUM_PRODUCT_ID],
      type: 'in-app',
    });
    // StoreKit omits an unknown product; Play returns it with an empty price.
    if (!product?.displayPrice) {
      throw new Error(
        `getProduct: the store has no price for ${PREMIUM_PRODUCT_ID}`,
      );
    }
    return { displayPrice: product.displayPrice };
  }

  async buy() {
    this.lastReportedKey = null;
    try {
      await initConnection();
      const result = await requestPurchase({
        type: 'in-app',
        request: {
          apple: { sku: PREMIUM_PRODUCT_ID },
          google: { skus: [PREMIUM_PRODUCT_ID] },
        },
      });
      // Play resolves an array; StoreKit resolves one purchase or null.
      const purchase = findPremiumPurchase([result ?? []].flat());
      if (purchase) {
        await this.reportPurchase(purchase, 'purchased');
      } else {
        this.emitEvent({ type: 'failed', reason: 'refused' });
      }
    } catch (error) {
      const isRestored =
        error.code === ErrorCode.AlreadyOwned &&
        (await this.reportExistingPurchase().catch(() => false));
      if (!isRestored) this.emitEvent(convertErrorToEvent(error));
    }
  }

  async restore() {
    this.lastReportedKey = null;
    await initConnection();
    await restorePurchases();
    const isOwned = await this.reportExistingPurchase();
    if (!isOwned) {
      // Offline, Play lists purchases from its cache. The product query tells
      // an unreachable store from an account that owns nothing.
      await this.getProduct();
    }
    return isOwned;
  }

  onPurchaseUpdate(listener) {
    this.listeners.add(listener);
    const subscription = purchaseUpdatedListener(update => {
      const purchase = findPremiumPurchase([update]);
      if (purchase) {
        this.reportPurchase(purchase, 'purchased');
      }
    });
    // The store is often unreachable at launch. The next launch retries.
    this.reportExistingPurchase().catch(() => {});
    return () => {
      subscription.remove();
      this.listeners.delete(listener);
    };
  }

  /**
   * @private
   * @returns {Promise<boolean>} True when the account owns the product.
   */
  async reportExistingPurchase() {
    await initConnection();
    const purchase = findPremiumPurchase(await getAvailablePurchases());
    if (purchase) {
      await this.reportPurchase(purchase, 'restored');
    }
    return purchase?.purchaseState === 'purchased';
  }

  /** @private */
  async reportPurchase(purchase, type) {
    const key = `${purchase.id}:${purchase.purchaseState}`;
    if (key === this.lastReportedKey) {
      return;
    }
    this.lastReportedKey = key;
    if (purchase.purchaseState === 'pending') {
      this.emitEvent({ type: 'pending' });
      return;
    }
    this.emitEvent({ type, purchaseToken: purchase.purchaseToken ?? null });
    if (!purchase.isAcknowledgedAndroid) {
      // Play refunds a purchase that stays unacknowledged, and this call can
      // fail without rejecting. Each launch retries through onPurchaseUpdate.
      await finishTransaction({ purchase, isConsumable: false }).catch(
        () => {},
      );
    }
  }

  /** @private */
  emitEvent(event) {
    this.listeners.forEach(listener => listener(event));
  }
}
