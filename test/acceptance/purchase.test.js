import { screen } from '@testing-library/react-native';
import { FakeBilling } from '../../dev/FakeBilling';
import { buildCopies } from '../builders';
import { waitForever } from '../createTestStores';
import {
  advanceTime,
  applyChange,
  getControl,
  getHeading,
  launchAndScan,
  launchApp,
  restartApp,
  tap,
} from './appDriver';

const UNREACHABLE = 'Store unreachable; try when online';

async function openUpgrade(mode, options) {
  const app = await launchApp({
    billing: new FakeBilling({ mode }),
    ...options,
  });
  await tap(/^Reports.*Premium only$/);
  return app;
}

describe('Upgrade', () => {
  it('continues by itself to where the user was going', async () => {
    await openUpgrade('succeed');

    await tap('Buy for $4.99');
    await advanceTime(5000);

    expect(getHeading('Reports')).toBeOnTheScreen();
  });

  it('returns to Results when the batch button led to it', async () => {
    await launchAndScan({ files: buildCopies('copy', 2) });
    await tap('Select all but best, Premium only');

    await tap('Buy for $4.99');
    await tap('Continue');

    expect(screen.getByLabelText('Select all but best')).toBeOnTheScreen();
  });

  it('disables Buy while a purchase is in flight', async () => {
    const { billing } = await openUpgrade('succeed');
    billing.waitForStore = waitForever;

    await tap('Buy for $4.99');

    expect(getControl('Buying…')).toBeDisabled();
  });

  it.each([
    ['pending', 'Pending'],
    ['fail', UNREACHABLE],
  ])('in billing mode %s shows "%s"', async (mode, message) => {
    await openUpgrade(mode);

    await tap('Buy for $4.99');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('shows no error when the user cancels', async () => {
    await openUpgrade('cancel');

    await tap('Buy for $4.99');

    expect(screen.queryByText(UNREACHABLE)).toBeNull();
  });

  it('unlocks when a pending purchase completes', async () => {
    const { billing } = await openUpgrade('pending');
    await tap('Buy for $4.99');

    await applyChange(() => billing.completePurchase());

    expect(getHeading('Premium is yours')).toBeOnTheScreen();
  });

  it('reports an unreachable store when offline', async () => {
    await openUpgrade('offline');

    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
  });

  it('states the iCloud limit on iOS', async () => {
    await openUpgrade('succeed', { deletionPolicy: { supportsTrash: true } });

    expect(
      screen.getByText(/stored only in iCloud cannot be checked/),
    ).toBeOnTheScreen();
  });
});

describe('Restore purchase in Settings', () => {
  it.each([
    ['Purchase restored. Premium is active', { isOwned: true }],
    ['No purchase found for this store account', { isOwned: false }],
    [UNREACHABLE, { mode: 'offline' }],
  ])('shows the result "%s"', async (result, billingState) => {
    const { billing } = await launchApp();
    Object.assign(billing, billingState);
    await tap('Settings');

    await tap(/^Restore purchase/);

    expect(screen.getByText(result)).toBeOnTheScreen();
  });

  it('keeps premium when it fails offline', async () => {
    const app = await launchApp({ isPremium: true });
    app.billing.mode = 'offline';
    await restartApp(app);
    await tap('Settings');

    await tap(/^Restore purchase/);
    await tap('Back');

    expect(screen.getByText('0 scans used · Unlimited')).toBeOnTheScreen();
  });
});
