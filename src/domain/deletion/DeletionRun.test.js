import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { buildCopies } from '../../../test/builders';
import {
  createScannedStores,
  getLibraryIds,
  getMemberIds,
  getOutcomeStatuses,
  interceptDialog,
  reviewAndDelete,
} from '../../../test/createTestStores';

function revokeAccessInDialog(app, response) {
  interceptDialog(
    app,
    () => {
      app.mediaLibrary.permissionStatus = 'denied';
    },
    response,
  );
}

describe('one request', () => {
  const createApp = () => createScannedStores({ files: buildCopies('a', 3) });

  it('fails a file that survives a confirmed dialog', async () => {
    const app = await createApp();
    app.mediaLibrary.undeletableIds.add('a3');

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app)).toEqual({
      a2: 'deleted',
      a3: 'failed:notRemoved',
    });
    expect(app.deletion.outcome).toMatchObject({
      counts: { deleted: 1, failed: 1 },
      deletedBytes: 1000,
    });
  });

  it('reports each file of a request that fails halfway', async () => {
    const app = await createApp();
    interceptDialog(app, () => {
      app.mediaLibrary.removeFile('a2');
      throw new MediaLibraryError('unreadable', 'deleteAssets failed');
    });

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app)).toEqual({
      a2: 'deleted',
      a3: 'failed:notRemoved',
    });
  });

  it('reports as missing a file that vanished during a declined dialog', async () => {
    const app = await createApp();
    interceptDialog(app, () => app.mediaLibrary.removeFile('a2'), 'declined');

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app)).toEqual({
      a2: 'missing:alreadyGone',
      a3: 'declined',
    });
  });

  it('reports a decline after access was revoked during the dialog', async () => {
    const app = await createApp();
    revokeAccessInDialog(app, 'declined');

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app)).toEqual({ a2: 'declined', a3: 'declined' });
    expect(getMemberIds(app)).toEqual([['a1', 'a2', 'a3']]);
  });

  it('reports a kept copy that vanished while the dialog was open', async () => {
    const app = await createApp();
    interceptDialog(app, () => app.mediaLibrary.removeFile('a1'));

    await reviewAndDelete(app);

    expect(app.deletion.outcome.keptCopyMissingCount).toBe(2);
  });

  it('shows the thumbnail of the kept copy for a deleted file', async () => {
    const app = await createApp();
    app.mediaLibrary.undeletableIds.add('a3');

    await reviewAndDelete(app);

    expect(app.deletion.outcome.items).toMatchObject([
      { asset: { id: 'a3' }, thumbnailUri: 'fake://a3' },
      { asset: { id: 'a2' }, thumbnailUri: 'fake://a1' },
    ]);
  });
});

describe('more files than maxBatchSize', () => {
  const createApp = () =>
    createScannedStores({
      files: buildCopies('a', 4),
      deletionPolicy: { maxBatchSize: 2, supportsTrash: false },
    });

  it('opens as many dialogs as Review announces', async () => {
    const app = await createApp();
    await app.review.open();
    expect(app.review.dialogCount).toBe(2);

    await app.deletion.deleteReviewed();

    expect(app.mediaLibrary.deletionRequests).toEqual([['a2', 'a3'], ['a4']]);
    expect(app.deletion.outcome.counts.deleted).toBe(3);
  });

  it('stops at a decline and marks the rest declined', async () => {
    const app = await createApp();
    app.mediaLibrary.respondToDeletionRequest = async () => 'declined';

    await reviewAndDelete(app);

    expect(app.mediaLibrary.deletionRequests).toHaveLength(1);
    expect(app.deletion.outcome.counts.declined).toBe(3);
  });

  it('keeps the results of the batches before a decline', async () => {
    const app = await createApp();
    app.mediaLibrary.respondToDeletionRequest = async () =>
      app.deletion.dialogIndex === 0 ? 'confirmed' : 'declined';

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app)).toEqual({
      a2: 'deleted',
      a3: 'deleted',
      a4: 'declined',
    });
  });

  it('checks the kept copy again before each batch', async () => {
    const app = await createApp();
    interceptDialog(app, () => app.mediaLibrary.removeFile('a1'));

    await reviewAndDelete(app);

    expect(getLibraryIds(app)).toEqual(['a4']);
    expect(getOutcomeStatuses(app).a4).toBe('failed:blocked');
  });

  it('sends no further batch after access is revoked', async () => {
    const app = await createApp();
    revokeAccessInDialog(app, 'confirmed');
    await reviewAndDelete(app);

    app.mediaLibrary.permissionStatus = 'full';
    await app.lifecycle.handleForeground();

    expect(getOutcomeStatuses(app)).toEqual({
      a2: 'deleted',
      a3: 'deleted',
      a4: 'failed:interrupted',
    });
  });

  it('reports as missing an unsent file that vanished', async () => {
    const app = await createApp();
    interceptDialog(app, () => app.mediaLibrary.removeFile('a4'), 'declined');

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app).a4).toBe('missing:alreadyGone');
  });
});
