import { buildCopies, buildFile, buildPictureFields } from '../builders';
import {
  createScannedStores,
  createTestStores,
  getAllSelectedIds,
  getMemberIds,
  openUnansweredDialog,
  restartStores,
  SIMILARITY_OPTIONS,
  toggleAssets,
} from '../createTestStores';

const files = buildCopies('a', 3);

function overwriteRecord({ storage }, keyPattern, text = '{"trunc') {
  storage.set(
    storage.getAllKeys().find(key => keyPattern.test(key)),
    text,
  );
}

describe.each(['{"trunc', '{"unexpected":1}'])(
  'a record that reads %s',
  text => {
    it.each([
      /^settings$/,
      /^scanHistory$/,
      /^hiddenGroups$/,
      /^deletionAttempt$/,
      /^resultsHeader$/,
      /\/groups\//,
      /\/skipped\//,
      /\/usage$/,
      /^selection\//,
      /^fingerprint\//,
    ])(
      'under %s is reported, and premium and scanning still work',
      async keyPattern => {
        const app = await createScannedStores({
          files: [...files, buildFile('empty', { sizeBytes: 0 })],
          isPremium: true,
        });
        app.settings.update({ defaultStrictness: 'loose' });
        await app.hiddenGroups.showAll();
        await openUnansweredDialog(app);
        overwriteRecord(app, keyPattern, text);

        const nextApp = await restartStores(app);
        await nextApp.scan.start();

        expect(nextApp.storageStatus.hasCorruptRecord).toBe(true);
        expect(nextApp.purchase.isPremium).toBe(true);
        expect(getAllSelectedIds(nextApp)).toEqual(['a2', 'a3']);
      },
    );
  },
);

it.each([/^resultsHeader$/, /\/groups\//])(
  'gives the free scan back when %s is corrupt',
  async keyPattern => {
    const app = await createScannedStores({ files });
    overwriteRecord(app, keyPattern);

    const { scan, scanHistory } = await restartStores(app);

    expect(scanHistory.areResultsLost).toBe(true);
    expect(scan.isAllowed).toBe(true);
  },
);

it('restores a corrupt entitlement from the store', async () => {
  const app = await createTestStores({ isPremium: true });
  overwriteRecord(app, /^entitlement$/);

  const { purchase } = await restartStores(app, { billing: app.billing });

  expect(purchase.isPremium).toBe(true);
});

it.each(['["a1","a2","a3"]', '["a2","unknown"]'])(
  'drops the invalid stored selection %s',
  async text => {
    const app = await createScannedStores({ files });
    overwriteRecord(app, /^selection\//, text);

    expect(getAllSelectedIds(await restartStores(app))).toEqual([]);
  },
);

describe('a corrupt first page of two', () => {
  // The identical groups fill the first page, and the similar group is on the second.
  async function createApp() {
    const fillerFiles = Array.from({ length: 499 }, (_, index) =>
      buildCopies(`${index}-`, 2, { sizeBytes: 10 }),
    ).flat();
    const app = await createScannedStores({
      files: [
        ...fillerFiles,
        ...buildCopies('a', 2, buildPictureFields('lake', 900)),
        buildFile('small', buildPictureFields('lake', 300)),
      ],
      scanOptions: SIMILARITY_OPTIONS,
    });
    overwriteRecord(app, /\/groups\/0$/);
    return app;
  }

  it('is dropped alone', async () => {
    const nextApp = await restartStores(await createApp());

    expect(getMemberIds(nextApp)).toEqual([]);
    expect(getMemberIds(nextApp, 'similar')).toEqual([['a1', 'small']]);
  });

  it('discards an open attempt whose kept copy was on it', async () => {
    const app = await createApp();
    app.selection.clear();
    toggleAssets(app, ['small'], 'similar');
    app.mediaLibrary.removeFile('a1');
    await openUnansweredDialog(app);
    app.mediaLibrary.removeFile('small');

    const { deletion, storage } = await restartStores(app);

    expect(deletion.isBusy).toBe(false);
    expect(storage.getString('deletionAttempt')).toBeUndefined();
  });
});
