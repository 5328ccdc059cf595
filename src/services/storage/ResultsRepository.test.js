import { buildCopies, buildFile } from '../../../test/builders';
import {
  createScannedStores,
  createTestStores,
  restartStores,
  reviewAndDelete,
  toggleAssets,
} from '../../../test/createTestStores';

function getKeys({ storage }, pattern) {
  return storage.getAllKeys().filter(key => pattern.test(key));
}

function createApp() {
  return createScannedStores({ files: buildCopies('a', 3), isPremium: true });
}

it('stores 501 groups in two pages and reads them back whole', async () => {
  const files = Array.from({ length: 501 }, (_, index) =>
    buildCopies(`${index}-`, 2, { sizeBytes: 10 }),
  ).flat();
  const app = await createScannedStores({
    files: [...files, buildFile('empty', { sizeBytes: 0 })],
  });

  const { data } = (await restartStores(app)).results;

  expect(getKeys(app, /\/groups\//)).toHaveLength(2);
  expect(data.getGroups()).toEqual(app.results.data.getGroups());
  expect(data.skippedFiles).toMatchObject([
    { assetId: 'empty', reason: 'empty' },
  ]);
});

it('gives Home its summary at launch without a page or a selection', async () => {
  const { storage, mediaLibrary } = await createApp();
  jest.spyOn(storage, 'getString');
  jest.spyOn(storage, 'getAllKeys');

  const { results } = await createTestStores({ storage, mediaLibrary });

  expect(results.header.summary).toMatchObject({
    groupCount: 1,
    extraFileCount: 2,
    reclaimableBytes: 2000,
  });
  expect(storage.getString).not.toHaveBeenCalledWith(
    expect.stringMatching(/^(results|selection|fingerprint)\//),
  );
  expect(storage.getAllKeys).not.toHaveBeenCalled();
});

it('writes one record for one checkbox', async () => {
  const app = await createApp();
  jest.spyOn(app.storage, 'set');

  toggleAssets(app, ['a2']);

  expect(app.storage.set).toHaveBeenCalledTimes(1);
});

describe('stale records', () => {
  it('removes the pages and selections of the previous scan', async () => {
    const app = await createApp();
    const keyCount = app.storage.getAllKeys().length;

    await app.scan.start();

    expect(app.storage.getAllKeys()).toHaveLength(keyCount);
  });

  it('removes the pages of an incomplete write', async () => {
    const app = await createApp();
    const pageKeys = getKeys(app, /^results\//);
    toggleAssets(app, ['a2']);
    app.storage.failingKeyPattern = /\/groups\//;

    await reviewAndDelete(app);

    expect(getKeys(app, /^results\//)).toEqual(pageKeys);
  });

  it('removes the fingerprint of a photo that is gone', async () => {
    const app = await createApp();
    app.mediaLibrary.removeFile('a3');

    await app.scan.start();

    expect(getKeys(app, /^fingerprint\//)).toEqual([
      'fingerprint/a1',
      'fingerprint/a2',
    ]);
  });

  it('keeps the fingerprints of photos outside a partial selection', async () => {
    const app = await createApp();
    app.mediaLibrary.permissionStatus = 'partial';
    app.mediaLibrary.grantedIds = new Set(['a1']);

    await app.scan.start();

    expect(app.scan.run.filesScanned).toBe(1);
    expect(getKeys(app, /^fingerprint\//)).toHaveLength(3);
  });
});
