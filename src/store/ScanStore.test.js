import { reaction } from 'mobx';
import { buildCopies, buildFile } from '../../test/builders';
import {
  createScannedStores,
  createTestStores,
  getAllSelectedIds,
  getMemberIds,
  interceptLibraryCall,
  restartStores,
  reviewAndDelete,
  SIMILARITY_OPTIONS,
} from '../../test/createTestStores';

const files = buildCopies('a', 2);

describe('free allowance', () => {
  it('is used by the first completed scan, also after a restart', async () => {
    const app = await createScannedStores({ files });

    expect(app.scan.run.countsTowardFree).toBe(true);
    expect((await restartStores(app)).scan.isAllowed).toBe(false);
  });

  it('runs a second scan only after a purchase', async () => {
    const app = await createScannedStores({ files });

    await app.scan.start();
    expect(app.scanHistory.completedCount).toBe(1);

    await app.purchase.buy();
    await app.scan.start();
    expect(app.scanHistory.completedCount).toBe(2);
  });

  it('stays used after everything is deleted', async () => {
    const app = await createScannedStores({ files });

    await reviewAndDelete(app);

    expect((await restartStores(app)).scan.isAllowed).toBe(false);
  });

  it.each([
    ['noPhotos', { files: [] }],
    ['permissionDenied', { files, permissionStatus: 'denied' }],
    [
      'unreadable',
      { files: buildCopies('a', 2, { readErrorCode: 'unreadable' }) },
    ],
  ])(
    'is not used by a scan that fails with %s',
    async (failureReason, options) => {
      const app = await createScannedStores(options);

      expect(app.scan.run).toMatchObject({ state: 'failed', failureReason });
      expect(app.scan.isAllowed).toBe(true);
    },
  );

  it('does not include the premium options', async () => {
    const app = await createScannedStores({
      files,
      scanOptions: SIMILARITY_OPTIONS,
      isPremium: false,
    });

    expect(app.scan.run.similarityEnabled).toBe(false);
    expect(app.mediaLibrary.thumbnailReadCount).toBe(0);
  });
});

describe('cancel', () => {
  it.each(['listAssets', 'hashAsset', 'readThumbnail'])(
    'keeps the previous results when it comes during %s',
    async methodName => {
      const app = await createScannedStores({ files, isPremium: true });
      buildCopies('b', 2).forEach(file => app.mediaLibrary.addFile(file));
      interceptLibraryCall(app, methodName, () => app.scan.cancel());

      await app.scan.start(SIMILARITY_OPTIONS);

      expect(app.scan.run.state).toBe('cancelled');
      expect(getMemberIds(app)).toEqual([['a1', 'a2']]);
      expect(getAllSelectedIds(await restartStores(app))).toEqual(['a2']);
    },
  );

  it('takes effect at once and leaves the free scan unused', async () => {
    const app = await createTestStores({ files });
    const scanPromise = app.scan.start();

    app.scan.cancel();

    expect(app.scan.isRunning).toBe(false);
    await scanPromise;
    expect(app.scan.isAllowed).toBe(true);
  });

  it('does not affect a scan that starts before the cancelled one stops', async () => {
    const app = await createTestStores({ files });
    const cancelledPromise = app.scan.start();
    app.scan.cancel();

    await Promise.all([cancelledPromise, app.scan.start()]);

    expect(app.scanHistory.history.runs.map(run => run.state)).toEqual([
      'completed',
      'cancelled',
    ]);
  });

  it('stops reading, and the next scan reads only the remaining files', async () => {
    const app = await createTestStores({ files: buildCopies('a', 20) });
    interceptLibraryCall(
      app,
      'hashAsset',
      jest.fn().mockImplementationOnce(() => app.scan.cancel()),
    );

    await app.scan.start();
    await new Promise(resolve => setTimeout(resolve));
    expect(app.mediaLibrary.bytesRead).toBeLessThan(10_000);

    await app.scan.start();
    expect(app.mediaLibrary.bytesRead).toBe(20_000);
  });
});

it('runs one scan when Start is tapped twice', async () => {
  const app = await createTestStores({ files, isPremium: true });

  await Promise.all([app.scan.start(), app.scan.start()]);

  expect(app.scanHistory.history.runs).toHaveLength(1);
});

describe('progress', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Returns the updates in the first second of a scan that takes two. */
  async function recordProgress() {
    const app = await createTestStores({
      files: [...buildCopies('a', 200), buildFile('unique', { sizeBytes: 5 })],
    });
    interceptLibraryCall(
      app,
      'hashAsset',
      () => new Promise(resolve => setTimeout(resolve, 40)),
    );
    app.scan.start();
    const updates = [];
    const dispose = reaction(
      () => app.scan.progress,
      progress => updates.push(progress),
    );
    await jest.advanceTimersByTimeAsync(1000);
    dispose();
    await jest.advanceTimersByTimeAsync(5000);
    return updates;
  }

  it('is published ten times a second', async () => {
    expect(await recordProgress()).toHaveLength(10);
  });

  it('gives the phase, the file counts and the bytes hashed', async () => {
    const progress = (await recordProgress()).pop();

    expect(progress.processedCount).toBeGreaterThan(0);
    expect(progress).toMatchObject({
      phase: 'checksumming',
      listedCount: 201,
      totalCount: 200,
      bytesHashed: progress.processedCount * 1000,
    });
  });

  it('leaves no timer running after the scan', async () => {
    await recordProgress();

    expect(jest.getTimerCount()).toBe(0);
  });
});
