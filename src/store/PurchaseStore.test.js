import { FakeBilling } from '../../dev/FakeBilling';
import { createTestStores, restartStores } from '../../test/createTestStores';

function createApp(billingOptions) {
  return createTestStores({ billing: new FakeBilling(billingOptions) });
}

describe('price', () => {
  it.each([
    ['succeed', { displayPrice: '$4.99', notice: null }],
    ['offline', { displayPrice: null, notice: 'unreachable' }],
  ])('loads in the mode %s as %j', async (mode, expected) => {
    const { purchase } = await createApp({ mode });

    await purchase.loadPrice();

    expect(purchase).toMatchObject({ activity: null, ...expected });
  });
});

describe('buy', () => {
  it.each([
    ['succeed', { isPremium: true, isPending: false, notice: null }],
    ['pending', { isPremium: false, isPending: true, notice: null }],
    ['cancel', { isPremium: false, isPending: false, notice: null }],
    ['fail', { isPremium: false, isPending: false, notice: 'unreachable' }],
    ['offline', { isPremium: false, isPending: false, notice: 'unreachable' }],
  ])('ends in the mode %s as %j', async (mode, expected) => {
    const { purchase } = await createApp({ mode });

    await purchase.buy();

    expect(purchase).toMatchObject({ activity: null, ...expected });
  });

  it('starts one purchase for two taps', async () => {
    const { purchase, billing } = await createApp();
    jest.spyOn(billing, 'buy');

    await Promise.all([purchase.buy(), purchase.buy()]);

    expect(billing.buy).toHaveBeenCalledTimes(1);
  });

  it('unlocks when a pending purchase completes', async () => {
    const { purchase, billing } = await createApp({ mode: 'pending' });
    await purchase.buy();

    billing.completePurchase();

    expect(purchase).toMatchObject({ isPremium: true, isPending: false });
  });

  it('stays pending while the store is unreachable', async () => {
    const { purchase, billing } = await createApp({ mode: 'pending' });
    await purchase.buy();
    billing.mode = 'offline';

    await purchase.buy();

    expect(purchase.isPending).toBe(true);
  });

  it('unlocks at launch after a purchase that completed while the app was closed', async () => {
    const { purchase } = await createApp({ isOwned: true });

    expect(purchase.isPremium).toBe(true);
  });
});

describe('restore', () => {
  it('unlocks an account that owns the product', async () => {
    const { purchase, billing } = await createApp();
    billing.isOwned = true;

    await purchase.restore();

    expect(purchase).toMatchObject({ isPremium: true, notice: 'restored' });
  });

  it.each([
    ['offline', 'unreachable'],
    ['succeed', 'nothingToRestore'],
  ])(
    'keeps a stored entitlement when the mode %s gives %s',
    async (mode, notice) => {
      const { purchase } = await restartStores(
        await createApp({ isOwned: true }),
        { billing: new FakeBilling({ mode }) },
      );

      await purchase.restore();

      expect(purchase).toMatchObject({ isPremium: true, notice });
    },
  );
});
