import { createStore, flushEvents, launchBilling } from './setUpBilling';

const PURCHASED = { type: 'purchased', purchaseToken: 'token-1' };
const PENDING = { type: 'pending' };

async function buyAndGetEvents() {
  const { billing, events } = await launchBilling();
  await billing.buy();
  await flushEvents();
  return events;
}

describe.each(['android', 'ios'])('buying on %s', platform => {
  let store;

  beforeEach(() => {
    store = createStore(platform);
  });

  it('returns the localized price', async () => {
    const { billing } = await launchBilling();

    expect(await billing.getProduct()).toEqual({ displayPrice: '4,99 €' });
  });

  it('rejects an unknown product', async () => {
    store.hasProduct = false;
    const { billing } = await launchBilling();

    await expect(billing.getProduct()).rejects.toThrow('no price');
  });

  it('emits no event for a failed product query', async () => {
    store.isOffline = true;
    const { billing, events } = await launchBilling();

    await expect(billing.getProduct()).rejects.toMatchObject({
      code: 'query-product',
    });
    expect(events).toEqual([]);
  });

  it('emits one event for a purchase', async () => {
    expect(await buyAndGetEvents()).toEqual([PURCHASED]);
  });

  it('finishes the transaction once, after the listener has run', async () => {
    let tokensAtEvent;
    const { billing } = await launchBilling(() => {
      tokensAtEvent = [...store.finishedTokens];
    });

    await billing.buy();
    await flushEvents();

    expect(tokensAtEvent).toEqual([]);
    expect(store.finishedTokens).toEqual(['token-1']);
  });

  it('reports a purchase whose transaction cannot be finished', async () => {
    jest
      .spyOn(store, 'recordFinish')
      .mockImplementation(() => store.raiseError('service-error'));

    expect(await buyAndGetEvents()).toEqual([PURCHASED]);
  });

  it('reports a pending purchase without finishing it', async () => {
    store.purchaseOutcome = 'pending';

    expect(await buyAndGetEvents()).toEqual([PENDING]);
    expect(store.finishedTokens).toEqual([]);
  });

  it('reports a pending purchase again when it completes', async () => {
    store.purchaseOutcome = 'pending';
    const events = await buyAndGetEvents();

    store.emitPurchase(store.buildPurchase());

    expect(events).toEqual([PENDING, PURCHASED]);
  });

  it('emits an event for each request of the same purchase', async () => {
    store.purchaseOutcome = 'pending';
    const { billing, events } = await launchBilling();

    await billing.buy();
    await billing.buy();

    expect(events).toEqual([PENDING, PENDING]);
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['billing-unavailable', 'unreachable'],
    ['network-error', 'unreachable'],
    ['not-prepared', 'unreachable'],
    ['query-product', 'unreachable'],
    ['service-disconnected', 'unreachable'],
    ['service-error', 'unreachable'],
    ['service-timeout', 'unreachable'],
    ['item-unavailable', 'refused'],
    ['unknown', 'refused'],
  ])('reports the error %s once, as %s', async (code, reason) => {
    store.purchaseOutcome = code;

    expect(await buyAndGetEvents()).toEqual([{ type: 'failed', reason }]);
  });

  it('restores a product that the account already owns', async () => {
    const { billing, events } = await launchBilling();
    store.ownedPurchases = [store.buildPurchase()];
    store.purchaseOutcome = 'already-owned';

    await billing.buy();

    expect(events).toEqual([{ ...PURCHASED, type: 'restored' }]);
  });

  it('reports a failed connection as unreachable', async () => {
    store.isBillingAvailable = false;

    expect(await buyAndGetEvents()).toEqual([
      { type: 'failed', reason: 'unreachable' },
    ]);
  });

  it('reports a result without a purchase as refused', async () => {
    jest
      .spyOn(store, 'requestPurchase')
      .mockResolvedValue(store.isAndroid ? [] : null);

    expect(await buyAndGetEvents()).toEqual([
      { type: 'failed', reason: 'refused' },
    ]);
  });

  it('reconnects after the store disconnects', async () => {
    const { billing, events } = await launchBilling();
    store.isConnected = false;

    await billing.buy();
    await flushEvents();

    expect(events).toEqual([PURCHASED]);
  });
});
