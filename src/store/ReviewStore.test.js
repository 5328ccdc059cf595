import {
  buildBytes,
  buildCopies,
  buildFile,
  buildPictureFields,
} from '../../test/builders';
import {
  createScannedStores,
  getAllSelectedIds,
  getOutcomeStatuses,
  SIMILARITY_OPTIONS,
  toggleAssets,
} from '../../test/createTestStores';

function createApp(files = buildCopies('a', 3)) {
  return createScannedStores({
    files: [
      ...files,
      ...buildCopies('b', 2, { sizeBytes: 300, folder: 'Download' }),
    ],
  });
}

function getDeletableIds({ review }) {
  return review.deletableAssets.map(asset => asset.id);
}

function getKeptIds({ review }) {
  return review.entries.map(entry => entry.keptAsset?.id ?? null);
}

describe('the check on opening', () => {
  it('blocks only the group whose kept copy is missing', async () => {
    const app = await createApp();
    app.mediaLibrary.removeFile('a1');

    await app.review.open();

    expect(getKeptIds(app)).toEqual([null, 'b1']);
    expect(getDeletableIds(app)).toEqual(['b2']);
  });

  it('unblocks a group once another copy is unselected', async () => {
    const app = await createApp();
    app.mediaLibrary.removeFile('a1');
    toggleAssets(app, ['a3']);

    await app.review.open();

    expect(getKeptIds(app)).toEqual(['a3', 'b1']);
    expect(getDeletableIds(app)).toEqual(['a2', 'b2']);
  });

  it('accepts a kept copy with a new modified time and the same SHA-256', async () => {
    const app = await createApp();
    app.mediaLibrary.writeFile('a1', buildBytes('a'));

    await app.review.open();

    expect(getKeptIds(app)).toEqual(['a1', 'b1']);
  });

  it('rejects a modified kept copy that cannot be hashed again', async () => {
    const app = await createApp();
    app.mediaLibrary.writeFile('a1', buildBytes('a'));
    app.mediaLibrary.files.get('a1').readErrorCode = 'cloudOnly';

    await app.review.open();

    expect(getKeptIds(app)).toEqual([null, 'b1']);
  });

  it('rejects an edited kept copy that has no modified time', async () => {
    const files = buildCopies('a', 2, { modifiedAt: null });
    const app = await createApp(files);
    files[0].bytes[500] = 1;

    await app.review.open();

    expect(getKeptIds(app)).toEqual([null, 'b1']);
  });

  it('rejects a kept copy with the path of a selected copy', async () => {
    const app = await createApp([
      buildFile('a1', { content: 'a', path: '/DCIM/a.jpg' }),
      buildFile('a2', { content: 'a', path: '/dcim/A.JPG' }),
    ]);

    await app.review.open();

    expect(getKeptIds(app)).toEqual([null, 'b1']);
  });

  it('fails without permission, and recovers once access returns', async () => {
    const app = await createApp();
    app.mediaLibrary.permissionStatus = 'denied';

    await app.review.open();
    expect(app.review.check).toMatchObject({
      state: 'failed',
      errorCode: 'permissionDenied',
    });

    app.mediaLibrary.permissionStatus = 'full';
    await app.lifecycle.handleForeground();
    expect(getDeletableIds(app)).toEqual(['a2', 'a3', 'b2']);
  });

  it('is discarded when Review closes first', async () => {
    const app = await createApp();
    const openPromise = app.review.open();

    app.review.close();
    await openPromise;

    expect(app.review.state).toBe('closed');
  });
});

describe('the plan', () => {
  function createSimilarApp() {
    return createScannedStores({
      files: [
        ...buildCopies('a', 2, buildPictureFields('lake', 4000)),
        buildFile('small', buildPictureFields('lake', 500)),
      ],
      scanOptions: SIMILARITY_OPTIONS,
    });
  }

  it('lists similar photos first', async () => {
    const app = await createSimilarApp();

    await app.review.open();

    expect(getDeletableIds(app)).toEqual(['small', 'a2']);
  });

  it('gives the footer, Review and Outcome the same bytes', async () => {
    const app = await createSimilarApp();
    expect(app.selection.totals.sizeBytes).toBe(4500);

    await app.review.open();
    expect(app.review.sizeBytes).toBe(4500);

    await app.deletion.deleteReviewed();
    expect(app.deletion.outcome.deletedBytes).toBe(4500);
  });

  it('leaves out the similar photos and keeps them selected', async () => {
    const app = await createSimilarApp();
    await app.review.open();

    app.review.toggleSimilar();
    await app.deletion.deleteReviewed();

    expect(getOutcomeStatuses(app)).toEqual({ a2: 'deleted' });
    expect(getAllSelectedIds(app)).toEqual(['small']);
  });

  it('leaves out a folder from this plan only', async () => {
    const app = await createApp();
    await app.review.open();

    app.review.toggleFolder('Download');
    await app.deletion.deleteReviewed();
    await app.review.open();

    expect(app.mediaLibrary.deletionRequests).toEqual([['a2', 'a3']]);
    expect(getDeletableIds(app)).toEqual(['b2']);
  });
});
