import { autorun } from 'mobx';
import { buildCopies } from '../../test/builders';
import {
  createScannedStores,
  findGroup,
  getAllSelectedIds,
  interceptDialog,
  restartStores,
  reviewAndDelete,
  toggleAssets,
} from '../../test/createTestStores';

function createApp() {
  return createScannedStores({
    files: [...buildCopies('a', 3), ...buildCopies('b', 2, { sizeBytes: 300 })],
  });
}

describe('checkboxes', () => {
  it('start with every copy but the best selected', async () => {
    const app = await createApp();

    expect(getAllSelectedIds(app)).toEqual(['a2', 'a3', 'b2']);
  });

  it('refuse to select the last unselected copy', async () => {
    const app = await createApp();

    expect(toggleAssets(app, ['b1'])).toBe('keepOne');
    expect(getAllSelectedIds(app)).toEqual(['a2', 'a3', 'b2']);
  });

  it('update the running totals', async () => {
    const app = await createApp();

    toggleAssets(app, ['a2']);

    expect(app.selection.totals).toEqual({
      fileCount: 2,
      similarCount: 0,
      sizeBytes: 1300,
    });
  });

  it('keep their state across a restart', async () => {
    const app = await createApp();

    toggleAssets(app, ['a2', 'a1', 'b2']);

    expect(getAllSelectedIds(await restartStores(app))).toEqual(['a1', 'a3']);
  });

  it('notify only the observers of their own group', async () => {
    const app = await createApp();
    const { id } = findGroup(app, 'b1');
    const observedCounts = [];
    const dispose = autorun(() =>
      observedCounts.push(app.selection.getSelectedIds(id).size),
    );

    toggleAssets(app, ['a2', 'b2']);

    dispose();
    expect(observedCounts).toEqual([1, 0]);
  });
});

describe('Clear', () => {
  it('unselects everything and offers Undo clear, also after a restart', async () => {
    const app = await createApp();

    app.selection.clear();

    const { selection } = await restartStores(app);
    expect(selection.totals.fileCount).toBe(0);
    expect(selection.isCleared).toBe(true);
  });

  it('is undone only in the groups with nothing selected', async () => {
    const app = await createApp();
    app.selection.clear();
    toggleAssets(app, ['a1']);

    app.selection.undoClear();

    expect(getAllSelectedIds(app)).toEqual(['a1', 'b2']);
    expect(app.selection.isCleared).toBe(false);
  });

  it('can be undone after a deletion', async () => {
    const app = await createApp();
    app.selection.clear();
    toggleAssets(app, ['a1']);
    await reviewAndDelete(app);
    expect(app.selection.isCleared).toBe(true);

    app.selection.undoClear();

    expect(getAllSelectedIds(app)).toEqual(['a3', 'b2']);
  });

  it('ends with a new scan', async () => {
    const app = await createApp();
    app.selection.clear();
    await app.purchase.buy();

    await app.scan.start();

    expect(app.selection.isCleared).toBe(false);
    expect(getAllSelectedIds(app)).toEqual(['a2', 'a3', 'b2']);
  });
});

describe('batch select', () => {
  it('resets every group to its default', async () => {
    const app = await createApp();
    toggleAssets(app, ['a2', 'a1', 'b2']);

    app.selection.selectAllButBest();

    expect(getAllSelectedIds(app)).toEqual(['a2', 'a3', 'b2']);
  });

  it('restores the earlier selections and Undo clear on Undo', async () => {
    const app = await createApp();
    app.selection.clear();
    toggleAssets(app, ['a1']);
    const undo = app.selection.selectAllButBest();

    undo();

    expect(getAllSelectedIds(app)).toEqual(['a1']);
    expect(app.selection.isCleared).toBe(true);
  });

  it('leaves a group that was changed since alone on Undo', async () => {
    const app = await createApp();
    app.selection.clear();
    const undo = app.selection.selectAllButBest();
    toggleAssets(app, ['a2']);

    undo();

    expect(getAllSelectedIds(app)).toEqual(['a3']);
  });

  it('leaves a later Clear in force on Undo', async () => {
    const app = await createScannedStores({
      files: buildCopies('a', 2, { isFavorite: true }),
    });
    toggleAssets(app, ['a2']);
    const undo = app.selection.selectAllButBest();
    app.selection.clear();

    undo();

    expect(getAllSelectedIds(app)).toEqual([]);
    expect(app.selection.isCleared).toBe(true);
  });

  it('cannot be undone once a deletion has started', async () => {
    const app = await createApp();
    app.selection.clear();
    const undo = app.selection.selectAllButBest();
    app.toast.show({ message: 'Selected', onUndo: undo });
    interceptDialog(app, undo, 'declined');

    await reviewAndDelete(app);

    expect(getAllSelectedIds(app)).toEqual(['a2', 'a3', 'b2']);
    expect(app.toast.current).toBeNull();
  });
});
