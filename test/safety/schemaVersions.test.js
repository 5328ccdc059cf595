import { hasNewerSchema, SCHEMA_VERSION } from '@/services/storage/migrations';
import { buildCopies, buildFile, buildPictureFields } from '../builders';
import {
  createTestStores,
  findGroup,
  getAllSelectedIds,
  getMemberIds,
  getOutcomeStatuses,
  SIMILARITY_OPTIONS,
} from '../createTestStores';
import { FakeStorage } from '../FakeStorage';
// What the first release stores. Never edit it: add a migration instead.
import version1Records from '../fixtures/schemaVersion1.json';

function createStorage(records) {
  return new FakeStorage(
    Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

describe('data of schema version 1', () => {
  // The fixture was captured during a system dialog for `small` and `a2`.
  function openFixture() {
    return createTestStores({
      storage: createStorage(version1Records),
      files: [
        ...buildCopies('a', 3, buildPictureFields('lake', 4000)),
        buildFile('small', buildPictureFields('lake', 2000)),
        ...buildCopies('hidden', 2, buildPictureFields('hill', 3000)),
        buildFile('undecodable', { sizeBytes: 500 }),
      ],
    });
  }

  it('opens with no record dropped', async () => {
    const { storageStatus, results } = await openFixture();

    expect(storageStatus.hasCorruptRecord).toBe(false);
    expect(results.header.isIntact).toBe(true);
  });

  it('keeps the entitlement, the settings and the scan history', async () => {
    const { purchase, settings, scanHistory } = await openFixture();

    expect(purchase.entitlement).toMatchObject({
      premium: true,
      purchaseToken: 'fake-purchase-token',
    });
    expect(settings.values.defaultStrictness).toBe('strict');
    expect(scanHistory.lastRun).toMatchObject({
      state: 'completed',
      filter: { minBytes: 100, folders: ['Camera'] },
      filesScanned: 7,
      countsTowardFree: true,
    });
  });

  it('keeps the groups, the skipped files and the report', async () => {
    const app = await openFixture();

    expect(getMemberIds(app)).toEqual([['a1', 'a2', 'a3']]);
    expect(getMemberIds(app, 'similar')).toEqual([['a1', 'small']]);
    expect(app.results.data.skippedFiles).toMatchObject([
      { assetId: 'undecodable' },
    ]);
    expect(app.results.report.totalBytes).toBe(20_500);
  });

  it('keeps the selections, Undo clear and the hidden group', async () => {
    const app = await openFixture();

    expect(getAllSelectedIds(app)).toEqual(['a2', 'small']);
    expect(app.selection.isCleared).toBe(true);
    expect(app.hiddenGroups.isHidden(findGroup(app, 'hidden1'))).toBe(true);
  });

  it('settles the open deletion attempt', async () => {
    expect(getOutcomeStatuses(await openFixture())).toEqual({
      a2: 'failed:interrupted',
      small: 'failed:interrupted',
    });
  });

  it('rescans from the stored fingerprints', async () => {
    const app = await openFixture();

    await app.scan.start(SIMILARITY_OPTIONS);

    expect(app.scanHistory.completedCount).toBe(2);
    expect(getMemberIds(app, 'similar')).toEqual([['a1', 'small']]);
    expect(app.mediaLibrary).toMatchObject({
      bytesRead: 0,
      thumbnailReadCount: 0,
    });
  });
});

describe('data from a newer schema', () => {
  const records = {
    schemaVersion: SCHEMA_VERSION + 1,
    entitlement: { tier: 'premium' },
  };

  it('is told apart from current data and a new install', () => {
    expect(hasNewerSchema(createStorage(records))).toBe(true);
    expect(hasNewerSchema(createStorage(version1Records))).toBe(false);
    expect(hasNewerSchema(createStorage({}))).toBe(false);
  });

  it('stays untouched, because no store opens it', async () => {
    const storage = createStorage(records);

    await expect(createTestStores({ storage })).rejects.toThrow(
      'stored schema version',
    );

    expect(storage.values).toEqual(createStorage(records).values);
  });
});
