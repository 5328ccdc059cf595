import { buildCopies, buildPictureFields } from '../builders';
import {
  createScannedStores,
  createTestStores,
  getAllSelectedIds,
  getMemberIds,
  getOutcomeStatuses,
  interceptDialog,
  interceptLibraryCall,
  openUnansweredDialog,
  restartStores,
  reviewAndDelete,
  SIMILARITY_OPTIONS,
  toggleAssets,
} from '../createTestStores';

const files = buildCopies('a', 3, buildPictureFields('lake', 1000));

function setAccess({ mediaLibrary }, status) {
  mediaLibrary.permissionStatus = status;
  mediaLibrary.grantedIds = new Set(['a1', 'a2']);
}

describe.each(['denied', 'partial'])('full access that becomes %s', status => {
  it.each(['listAssets', 'hashAsset'])(
    'fails a scan during %s and keeps the free scan',
    async methodName => {
      const app = await createTestStores({ files });
      interceptLibraryCall(app, methodName, () => setAccess(app, status));

      await app.scan.start();

      expect(app.scan.run.failureReason).toBe('permissionDenied');
      expect(app.permission.status).toBe(status);
      expect(app.scan.isAllowed).toBe(true);
    },
  );

  it('fails a scan during readThumbnail and keeps the previous results', async () => {
    const app = await createScannedStores({ files, isPremium: true });
    toggleAssets(app, ['a2']);
    interceptLibraryCall(app, 'readThumbnail', () => setAccess(app, status));

    await app.scan.start(SIMILARITY_OPTIONS);

    expect(app.scan.run.failureReason).toBe('permissionDenied');
    expect(getAllSelectedIds(await restartStores(app))).toEqual(['a3']);
  });

  it('marks no file gone during a dialog that is declined', async () => {
    const app = await createScannedStores({ files });
    interceptDialog(app, () => setAccess(app, status), 'declined');

    await reviewAndDelete(app);

    expect(app.deletion.outcome.counts.declined).toBe(2);
    expect(getMemberIds(app)).toEqual([['a1', 'a2', 'a3']]);
  });
});

describe('during the check on Delete', () => {
  async function deleteWithAccessChange(status) {
    const app = await createScannedStores({ files });
    await app.review.open();
    interceptLibraryCall(app, 'statAssets', () => setAccess(app, status));
    await app.deletion.deleteReviewed();
    return app;
  }

  it('sends nothing when access is removed', async () => {
    const app = await deleteWithAccessChange('denied');

    expect(app.review.check.errorCode).toBe('permissionDenied');
    expect(app.mediaLibrary.deletionRequests).toEqual([]);
  });

  it('keeps in the results a file that narrowed access hides', async () => {
    const app = await deleteWithAccessChange('partial');

    expect(getOutcomeStatuses(app)).toEqual({
      a2: 'deleted',
      a3: 'missing:notVisible',
    });
    expect(getMemberIds(app)).toEqual([['a1', 'a3']]);
  });
});

describe('while the system dialog is open', () => {
  it('settles a confirmed attempt only once removed access returns', async () => {
    const app = await createScannedStores({ files });
    interceptDialog(app, () => setAccess(app, 'denied'));

    await reviewAndDelete(app);
    expect(getOutcomeStatuses(app)).toEqual({ a2: 'unknown', a3: 'unknown' });

    setAccess(app, 'full');
    await app.lifecycle.handleForeground();
    expect(getOutcomeStatuses(app)).toEqual({ a2: 'deleted', a3: 'deleted' });
  });

  it('does not take narrowed access for a deletion without a response', async () => {
    const app = await createScannedStores({ files });
    await openUnansweredDialog(app);
    setAccess(app, 'partial');

    expect(getOutcomeStatuses(await restartStores(app))).toEqual({
      a2: 'failed:interrupted',
      a3: 'missing:notVisible',
    });
  });
});
