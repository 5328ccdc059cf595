import { createStores } from '@/store/createStores';
import { buildCopies } from '../builders';
import {
  createScannedStores,
  createTestServices,
  createTestStores,
  getAllSelectedIds,
  getMemberIds,
  getOutcomeStatuses,
  interceptLibraryCall,
  openUnansweredDialog,
  restartStores,
  reviewAndDelete,
  toggleAssets,
} from '../createTestStores';

const files = [
  ...buildCopies('a', 3),
  ...buildCopies('b', 2, { sizeBytes: 300 }),
];

/** Returns the stored data after each write or removal that `runAction` makes. */
async function recordSnapshots({ storage }, runAction) {
  const snapshots = [];
  for (const methodName of ['set', 'remove']) {
    const method = storage[methodName].bind(storage);
    storage[methodName] = (key, value) => {
      method(key, value);
      snapshots.push(storage.createSnapshot());
    };
  }
  await runAction();
  return snapshots;
}

describe('killed during a scan', () => {
  it('reports the scan as interrupted and keeps the free scan', async () => {
    const app = await createTestStores({ files });
    let storage;
    interceptLibraryCall(app, 'hashAsset', () => {
      storage = app.storage.createSnapshot();
    });
    await app.scan.start();

    const { scan } = await restartStores(app, { storage });

    expect(scan.run).toMatchObject({
      state: 'failed',
      failureReason: 'interrupted',
    });
    expect(scan.isAllowed).toBe(true);
  });
});

describe('killed after any write', () => {
  it('has either the free scan or its whole results', async () => {
    const app = await createTestStores({ files });
    const states = new Set();

    for (const storage of await recordSnapshots(app, () => app.scan.start())) {
      const { scan, selection } = await restartStores(app, { storage });
      states.add(
        `${scan.run.state}, allowed ${scan.isAllowed}, ${selection.totals.fileCount} selected`,
      );
    }

    expect([...states]).toEqual([
      'failed, allowed true, 0 selected',
      'completed, allowed false, 3 selected',
    ]);
  });

  it('has either the previous results or the new ones, and the entitlement', async () => {
    const app = await createScannedStores({ files, isPremium: true });
    app.mediaLibrary.removeFile('a1');
    const states = new Set();

    for (const storage of await recordSnapshots(app, () => app.scan.start())) {
      const nextApp = await restartStores(app, { storage });
      expect(nextApp.purchase.isPremium).toBe(true);
      states.add(`${nextApp.scan.run.state}: ${getAllSelectedIds(nextApp)}`);
    }

    expect([...states]).toEqual(['failed: a2,a3,b2', 'completed: a3,b2']);
  });

  it('applies a confirmed deletion to the results exactly once', async () => {
    const app = await createScannedStores({ files });
    toggleAssets(app, ['a3']);
    const states = new Set();

    for (const storage of await recordSnapshots(app, () =>
      reviewAndDelete(app),
    )) {
      const nextApp = await restartStores(app, { storage });
      states.add(
        `${getMemberIds(nextApp)}: ${nextApp.results.header.deletedBytes} bytes deleted`,
      );
    }

    expect([...states]).toEqual(['a1,a3: 1300 bytes deleted']);
  });
});

describe('killed while the system dialog is open', () => {
  it('shows at launch which files the system deleted', async () => {
    const app = await createScannedStores({ files });
    await openUnansweredDialog(app);
    app.mediaLibrary.removeFile('a2');

    const nextApp = await restartStores(app);

    expect(getOutcomeStatuses(nextApp)).toEqual({
      a2: 'deleted',
      a3: 'failed:interrupted',
      b2: 'failed:interrupted',
    });
    expect(app.mediaLibrary.deletionRequests).toHaveLength(1);
  });

  it('keeps the attempt until a launch with photo access', async () => {
    const app = await createScannedStores({ files });
    await openUnansweredDialog(app);
    app.mediaLibrary.permissionStatus = 'denied';

    const deniedApp = await restartStores(app);
    app.mediaLibrary.permissionStatus = 'full';
    const grantedApp = await restartStores(deniedApp);

    expect(deniedApp.deletion.outcome.counts.unknown).toBe(3);
    expect(grantedApp.deletion.outcome.counts.failed).toBe(3);
  });

  it('settles the attempt before a scan that starts during launch', async () => {
    const app = await createScannedStores({ files, isPremium: true });
    await openUnansweredDialog(app);
    const { mediaLibrary, storage } = app;
    const { lifecycle, scan, deletion } = createStores(
      createTestServices({ mediaLibrary, storage }),
    );
    let scanPromise;
    let isSettledAtListing;
    interceptLibraryCall(app, 'statAssets', () => {
      scanPromise ??= scan.start();
      return new Promise(resolve => setTimeout(resolve));
    });
    interceptLibraryCall(app, 'listAssets', () => {
      isSettledAtListing = deletion.outcome !== null;
    });

    await lifecycle.launch();
    await scanPromise;

    expect(isSettledAtListing).toBe(true);
    expect(scan.run.state).toBe('completed');
  });
});
