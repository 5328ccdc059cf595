import { withTimeouts } from './withTimeouts';

jest.useFakeTimers();

it('does not count the time that the app was suspended', async () => {
  let resolveHash;
  const hashAsset = () =>
    new Promise(resolve => {
      resolveHash = resolve;
    });
  const digest = withTimeouts({ hashAsset }).hashAsset({});

  // On resume, every pending timer is overdue and fires once.
  jest.runOnlyPendingTimers();
  resolveHash('digest');

  await expect(digest).resolves.toBe('digest');
});
