import { buildBytes, buildCopies } from '../../test/builders';
import {
  createScannedStores,
  getAllSelectedIds,
  getMemberIds,
  getOutcomeStatuses,
  restartStores,
  reviewAndDelete,
  toggleAssets,
} from '../../test/createTestStores';

function createApp() {
  return createScannedStores({
    files: [...buildCopies('a', 3), ...buildCopies('b', 2, { sizeBytes: 300 })],
  });
}

const LIBRARY_CHANGES = {
  deleted: (library, id) => library.removeFile(id),
  edited: (library, id) => library.writeFile(id, buildBytes('edited')),
  favorited: (library, id) => library.updateAsset(id, { isFavorite: true }),
  ungranted: (library, id) => {
    library.permissionStatus = 'partial';
    library.grantedIds = new Set(library.files.keys());
    library.grantedIds.delete(id);
  },
};

it('deletes the selection of a free user with one system request', async () => {
  const app = await createApp();

  await reviewAndDelete(app);

  expect(app.mediaLibrary.deletionRequests).toEqual([['a2', 'a3', 'b2']]);
  expect(getOutcomeStatuses(app)).toEqual({
    a2: 'deleted',
    a3: 'deleted',
    b2: 'deleted',
  });
});

it('opens one dialog for two taps on Delete, and does not retry a decline', async () => {
  const app = await createApp();
  app.mediaLibrary.respondToDeletionRequest = async () => 'declined';
  await app.review.open();

  await Promise.all([
    app.deletion.deleteReviewed(),
    app.deletion.deleteReviewed(),
  ]);
  await app.deletion.deleteReviewed();

  expect(app.mediaLibrary.deletionRequests).toHaveLength(1);
  expect(getOutcomeStatuses(app)).toEqual({
    a2: 'declined',
    a3: 'declined',
    b2: 'declined',
  });
});

describe('the check on Delete', () => {
  it.each(['deleted', 'edited', 'ungranted'])(
    'blocks a group whose kept copy was %s after Review opened',
    async change => {
      const app = await createApp();
      await app.review.open();
      LIBRARY_CHANGES[change](app.mediaLibrary, 'a1');

      await app.deletion.deleteReviewed();

      expect(app.mediaLibrary.deletionRequests).toEqual([['b2']]);
      expect(getOutcomeStatuses(app)).toEqual({
        a2: 'failed:blocked',
        a3: 'failed:blocked',
        b2: 'deleted',
      });
    },
  );

  it.each([
    ['deleted', 'missing:alreadyGone'],
    ['edited', 'failed:changed'],
    ['favorited', 'failed:becameFavorite'],
    ['ungranted', 'missing:notVisible'],
  ])(
    'does not send a selected file that was %s',
    async (change, expectedStatus) => {
      const app = await createApp();
      await app.review.open();
      LIBRARY_CHANGES[change](app.mediaLibrary, 'b2');

      await app.deletion.deleteReviewed();

      expect(app.mediaLibrary.deletionRequests).toEqual([['a2', 'a3']]);
      expect(getOutcomeStatuses(app).b2).toBe(expectedStatus);
    },
  );

  it('does not send a file that Review showed as blocked', async () => {
    const app = await createApp();
    LIBRARY_CHANGES.ungranted(app.mediaLibrary, 'a1');
    await app.review.open();
    app.mediaLibrary.permissionStatus = 'full';

    await app.deletion.deleteReviewed();

    expect(app.mediaLibrary.deletionRequests).toEqual([['b2']]);
  });

  it('sends neither file of a selection that was swapped after Review opened', async () => {
    const app = await createApp();
    await app.review.open();
    toggleAssets(app, ['b2', 'b1']);

    await app.deletion.deleteReviewed();

    expect(app.mediaLibrary.deletionRequests).toEqual([['a2', 'a3']]);
  });

  it('marks nothing missing without permission', async () => {
    const app = await createApp();
    await app.review.open();
    app.mediaLibrary.permissionStatus = 'denied';

    await app.deletion.deleteReviewed();

    expect(app.review.check.errorCode).toBe('permissionDenied');
    expect(app.deletion.outcome).toBeNull();
    expect(getAllSelectedIds(app)).toEqual(['a2', 'a3', 'b2']);
  });
});

describe('the results afterwards', () => {
  it('drop deleted members and groups of one, also after a restart', async () => {
    const app = await createApp();
    app.mediaLibrary.undeletableIds.add('a3');

    await reviewAndDelete(app);

    const restartedApp = await restartStores(app);
    expect(getMemberIds(restartedApp)).toEqual([['a1', 'a3']]);
    expect(restartedApp.results.header).toMatchObject({
      deletedBytes: 1300,
      summary: { groupCount: 1, reclaimableBytes: 1000 },
    });
    expect(restartedApp.deletion.outcome).toBeNull();
  });

  it.each([
    ['drop', 'deleted', []],
    ['drop', 'edited', []],
    ['keep but unselect', 'favorited', [['b1', 'b2']]],
    ['keep but unselect', 'ungranted', [['b1', 'b2']]],
  ])('%s a member that was %s', async (_, change, expectedGroups) => {
    const app = await createApp();
    LIBRARY_CHANGES[change](app.mediaLibrary, 'b2');

    await reviewAndDelete(app);

    expect(getMemberIds(app)).toEqual(expectedGroups);
    expect(getAllSelectedIds(app)).toEqual([]);
  });

  it('keep the new best copy of a group that lost its kept copy', async () => {
    const app = await createApp();
    app.mediaLibrary.removeFile('a1');

    await reviewAndDelete(app);

    expect(getMemberIds(app)).toEqual([['a2', 'a3']]);
    expect(getAllSelectedIds(app)).toEqual(['a3']);
  });
});
