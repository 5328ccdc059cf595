import { when } from 'mobx';
import { FakeBilling } from '../../dev/FakeBilling';
import { buildBytes, buildCopies, buildFile } from '../builders';
import {
  createScannedStores,
  createTestServices,
  createTestStores,
  getMemberIds,
  getOutcomeStatuses,
  interceptDialog,
  interceptLibraryCall,
  openUnansweredDialog,
  reviewAndDelete,
  SIMILARITY_OPTIONS,
  toggleAssets,
  waitForever,
} from '../createTestStores';

const files = buildCopies('a', 2);

/** Advances the clock by five minutes, by which time `promise` must settle. */
async function advancePastTimeouts(promise) {
  const onSettled = jest.fn();
  promise.then(onSettled);
  await jest.advanceTimersByTimeAsync(300_000);
  expect(onSettled).toHaveBeenCalled();
  return promise;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a scan', () => {
  it.each(['getPermissionStatus', 'listAssets', 'hashAsset'])(
    'fails and keeps the free scan when %s never returns',
    async methodName => {
      const app = await createTestStores({ files: buildCopies('a', 100) });
      interceptLibraryCall(app, methodName, waitForever);

      await advancePastTimeouts(app.scan.start());

      expect(app.scan.run.failureReason).toBe('timeout');
      expect(app.scan.isAllowed).toBe(true);
    },
  );

  it.each(['clearThumbnailCache', 'readThumbnail'])(
    'fails when %s never returns',
    async methodName => {
      const app = await createTestStores({
        files: Array.from({ length: 20 }, (_, index) =>
          buildFile(`file${index}`),
        ),
        isPremium: true,
      });
      interceptLibraryCall(app, methodName, waitForever);

      await advancePastTimeouts(app.scan.start(SIMILARITY_OPTIONS));

      expect(app.scan.run.failureReason).toBe('timeout');
    },
  );

  it('fails although cache hits come between the timeouts', async () => {
    const app = await createScannedStores({
      files: buildCopies('a', 28),
      isPremium: true,
    });
    for (let index = 1; index <= 28; index += 2) {
      app.mediaLibrary.writeFile(`a${index}`, buildBytes('edited'));
    }
    interceptLibraryCall(app, 'hashAsset', waitForever);

    await advancePastTimeouts(app.scan.start());

    expect(app.scan.run.failureReason).toBe('timeout');
  });

  it('skips a single file whose read never returns', async () => {
    const app = await createTestStores({ files: buildCopies('a', 3) });
    interceptLibraryCall(
      app,
      'hashAsset',
      asset => asset.id === 'a2' && waitForever(),
    );

    await advancePastTimeouts(app.scan.start());

    expect(getMemberIds(app)).toEqual([['a1', 'a3']]);
    expect(app.results.data.skippedFiles).toMatchObject([
      { assetId: 'a2', reason: 'timeout' },
    ]);
  });
});

describe('a deletion', () => {
  it('sends nothing when the check never returns', async () => {
    const app = await createScannedStores({ files });
    await app.review.open();
    interceptLibraryCall(app, 'statAssets', waitForever);

    await advancePastTimeouts(app.deletion.deleteReviewed());

    expect(app.review.check.errorCode).toBe('timeout');
    expect(app.mediaLibrary.deletionRequests).toEqual([]);
  });

  it('can be settled again when the check after the dialog never returns', async () => {
    const app = await createScannedStores({ files });
    interceptDialog(app, () =>
      interceptLibraryCall(
        app,
        'statAssets',
        jest.fn().mockImplementationOnce(waitForever),
      ),
    );

    await advancePastTimeouts(reviewAndDelete(app));
    expect(getOutcomeStatuses(app)).toEqual({ a2: 'unknown' });

    await advancePastTimeouts(app.deletion.retrySettlement());
    expect(getOutcomeStatuses(app)).toEqual({ a2: 'deleted' });
  });
});

describe('a system dialog that never responds', () => {
  async function abandonDialog() {
    const app = await createScannedStores({ files });
    await openUnansweredDialog(app);
    app.deletion.stopWaiting();
    await when(() => !app.deletion.isBusy);
    return app;
  }

  it('ends as interrupted when the user stops waiting', async () => {
    const app = await abandonDialog();

    expect(getOutcomeStatuses(app)).toEqual({ a2: 'failed:interrupted' });
  });

  it('holds files that cannot serve as kept copies afterwards', async () => {
    const app = await abandonDialog();
    app.mediaLibrary.respondToDeletionRequest = async () => 'confirmed';
    toggleAssets(app, ['a2', 'a1']);

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app)).toEqual({ a1: 'failed:blocked' });
  });
});

it('launches when the permission status never returns', async () => {
  const services = createTestServices();
  interceptLibraryCall(services, 'getPermissionStatus', waitForever);

  const { lifecycle } = await advancePastTimeouts(createTestStores(services));

  expect(lifecycle.isReady).toBe(true);
});

it.each(['loadPrice', 'restore'])(
  'reports the store as unreachable when %s never returns',
  async methodName => {
    const { purchase } = await createTestStores({
      billing: new FakeBilling({ waitForStore: waitForever }),
    });

    await advancePastTimeouts(purchase[methodName]());

    expect(purchase).toMatchObject({ activity: null, notice: 'unreachable' });
  },
);
