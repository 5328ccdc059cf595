import { createStore, launchBilling } from './setUpBilling';

const RESTORED = { type: 'restored', purchaseToken: 'token-1' };

describe.each(['android', 'ios'])('restoring on %s', platform => {
  let store;

  beforeEach(() => {
    store = createStore(platform);
  });

  it('reports and finishes a purchase that completed while the app was closed', async () => {
    store.ownedPurchases = [store.buildPurchase()];

    const { events } = await launchBilling();

    expect(events).toEqual([RESTORED]);
    expect(store.finishedTokens).toEqual(['token-1']);
  });

  it('emits nothing when the store is unavailable at launch', async () => {
    store.isBillingAvailable = false;

    expect((await launchBilling()).events).toEqual([]);
  });

  it('emits restored on request, also after the launch reported it', async () => {
    store.ownedPurchases = [store.buildPurchase()];
    const { billing, events } = await launchBilling();

    expect(await billing.restore()).toBe(true);
    expect(events).toEqual([RESTORED, RESTORED]);
  });

  it('resolves false when the account owns nothing', async () => {
    const { billing, events } = await launchBilling();

    expect(await billing.restore()).toBe(false);
    expect(events).toEqual([]);
  });

  it.each([
    { productId: 'another.product' },
    { purchaseState: 'pending' },
    { purchaseState: 'unknown' },
  ])('does not restore a purchase with %j', async fields => {
    store.ownedPurchases = [store.buildPurchase(fields)];
    const { billing, events } = await launchBilling();

    expect(await billing.restore()).toBe(false);
    expect(events).not.toContainEqual(RESTORED);
  });

  it('rejects offline when no purchase is cached', async () => {
    store.isOffline = true;
    const { billing } = await launchBilling();

    await expect(billing.restore()).rejects.toThrow();
  });

  it('ignores a purchase after unsubscribing', async () => {
    const { events, unsubscribe } = await launchBilling();

    unsubscribe();
    store.emitPurchase(store.buildPurchase());

    expect(events).toEqual([]);
    expect(store.finishedTokens).toEqual([]);
  });
});

describe('acknowledging on Android', () => {
  it('retries at each launch until Play confirms it', async () => {
    const store = createStore('android');
    store.ownedPurchases = [store.buildPurchase()];
    await launchBilling();
    await launchBilling();
    store.ownedPurchases = [
      store.buildPurchase({ isAcknowledgedAndroid: true }),
    ];

    await launchBilling();

    expect(store.finishedTokens).toEqual(['token-1', 'token-1']);
  });
});
