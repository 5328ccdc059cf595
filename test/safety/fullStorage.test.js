import { buildCopies } from '../builders';
import {
  createScannedStores,
  createTestStores,
  getAllSelectedIds,
  getMemberIds,
  getOutcomeStatuses,
  interceptDialog,
  restartStores,
  reviewAndDelete,
  toggleAssets,
} from '../createTestStores';

const files = buildCopies('a', 3);

async function scanWithFullStorage() {
  const app = await createTestStores({ files });
  app.storage.isFull = true;
  await app.scan.start();
  return app;
}

it('finishes a scan from memory and reports the write error', async () => {
  const app = await scanWithFullStorage();

  expect(getAllSelectedIds(app)).toEqual(['a2', 'a3']);
  expect(app.storageStatus.hasWriteError).toBe(true);
});

it('finishes a deletion from memory', async () => {
  const app = await scanWithFullStorage();

  await reviewAndDelete(app);

  expect(getOutcomeStatuses(app)).toEqual({ a2: 'deleted', a3: 'deleted' });
  expect(getMemberIds(app)).toEqual([]);
});

it.each([/./, /^results\//, /^resultsHeader$/])(
  'gives the free scan back when the writes to %s fail',
  async failingKeyPattern => {
    const app = await createTestStores({ files });
    app.storage.failingKeyPattern = failingKeyPattern;

    await app.scan.start();

    expect((await restartStores(app)).scan.isAllowed).toBe(true);
  },
);

it('saves the results and their selections once a deletion frees space', async () => {
  const app = await createTestStores({
    files: [...files, ...buildCopies('b', 2, { folder: 'Download' })],
  });
  app.storage.isFull = true;
  await app.scan.start();
  interceptDialog(app, () => {
    app.storage.isFull = false;
  });
  await app.review.open();
  app.review.toggleFolder('Download');

  await app.deletion.deleteReviewed();

  const nextApp = await restartStores(app);
  expect(getMemberIds(nextApp)).toEqual([['b1', 'b2']]);
  expect(getAllSelectedIds(nextApp)).toEqual(['b2']);
});

it('keeps the previous results whole when only the new header is not saved', async () => {
  const app = await createScannedStores({ files, isPremium: true });
  app.storage.failingKeyPattern = /^resultsHeader$/;
  await app.scan.start();
  app.storage.failingKeyPattern = null;

  await app.hiddenGroups.showAll();

  expect(getMemberIds(await restartStores(app))).toEqual([['a1', 'a2', 'a3']]);
});

it('does not bring back a selection that the user removed', async () => {
  const app = await createScannedStores({ files });
  app.storage.isFull = true;

  toggleAssets(app, ['a2']);

  expect(getAllSelectedIds(await restartStores(app))).not.toContain('a2');
});

it('does not report as failed a deleted batch that was never saved', async () => {
  const app = await createScannedStores({
    files: [...buildCopies('a', 2), ...buildCopies('b', 2, { sizeBytes: 300 })],
    deletionPolicy: { maxBatchSize: 1, supportsTrash: false },
  });
  let storage;
  interceptDialog(app, () => {
    app.storage.isFull = true;
    storage = app.storage.createSnapshot();
  });
  await reviewAndDelete(app);

  const nextApp = await restartStores(app, { storage });

  expect(getOutcomeStatuses(nextApp)).toEqual({
    a2: 'deleted',
    b2: 'missing:alreadyGone',
  });
});

it('unlocks a purchase, and the store restores it at the next launch', async () => {
  const app = await scanWithFullStorage();

  await app.purchase.buy();

  const nextApp = await restartStores(app, { billing: app.billing });
  expect(app.purchase.isPremium).toBe(true);
  expect(nextApp.purchase.isPremium).toBe(true);
});
