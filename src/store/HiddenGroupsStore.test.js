import { buildCopies } from '../../test/builders';
import {
  createScannedStores,
  findGroup,
  getAllSelectedIds,
  getMemberIds,
  restartStores,
  reviewAndDelete,
  toggleAssets,
} from '../../test/createTestStores';

async function createAppWithHiddenGroup() {
  const app = await createScannedStores({
    files: [...buildCopies('a', 2), ...buildCopies('b', 2, { sizeBytes: 300 })],
    isPremium: true,
  });
  const undo = app.hiddenGroups.hide(findGroup(app, 'a1'));
  return { app, undo };
}

async function addCopyAndScan(app) {
  app.mediaLibrary.addFile(buildCopies('a', 3)[2]);
  await app.scan.start();
}

it('counts a hidden group in no total', async () => {
  const { app } = await createAppWithHiddenGroup();

  expect(app.selection.totals).toMatchObject({ fileCount: 1, sizeBytes: 300 });
  expect(app.results.header.summary).toMatchObject({
    groupCount: 1,
    hiddenGroupCount: 1,
    reclaimableBytes: 300,
  });
});

it('restores the group and its selection on Undo', async () => {
  const { app, undo } = await createAppWithHiddenGroup();

  undo();

  expect(getMemberIds(app)).toHaveLength(2);
  expect(getAllSelectedIds(app)).toEqual(['a2', 'b2']);
});

it('gives a hidden group no selection by tap, batch select or Undo clear', async () => {
  const { app } = await createAppWithHiddenGroup();

  expect(toggleAssets(app, ['a2'])).toBe('hidden');
  app.selection.selectAllButBest();
  app.selection.undoClear();

  expect(getAllSelectedIds(app)).toEqual(['b2']);
});

it('keeps the group hidden after a restart and a new scan', async () => {
  const app = await restartStores((await createAppWithHiddenGroup()).app);

  await app.scan.start();

  expect(getMemberIds(app)).toEqual([['b1', 'b2']]);
  expect(getAllSelectedIds(app)).toEqual(['b2']);
});

it('shows the group again when a new photo joins it', async () => {
  const { app } = await createAppWithHiddenGroup();

  await addCopyAndScan(app);

  expect(getMemberIds(app)).toContainEqual(['a1', 'a2', 'a3']);
});

it('counts once a group that is hidden again after it grew', async () => {
  const { app } = await createAppWithHiddenGroup();
  await addCopyAndScan(app);

  app.hiddenGroups.hide(findGroup(app, 'a1'));

  expect(app.hiddenGroups.count).toBe(1);
});

it('unselects a group that is hidden again by the deletion of its new photo', async () => {
  const { app } = await createAppWithHiddenGroup();
  await addCopyAndScan(app);
  app.mediaLibrary.undeletableIds.add('a2');

  await reviewAndDelete(app);

  expect(getMemberIds(app)).toEqual([]);
  expect(app.selection.totals.fileCount).toBe(0);
});

it('shows all hidden groups again with nothing selected', async () => {
  const { app } = await createAppWithHiddenGroup();

  await app.hiddenGroups.showAll();

  expect(app.results.header.summary.groupCount).toBe(2);
  expect(getAllSelectedIds(app)).toEqual(['b2']);
});
