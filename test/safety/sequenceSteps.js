import { buildBytes } from '../builders';
import {
  getLibraryIds,
  restartStores,
  SIMILARITY_OPTIONS,
} from '../createTestStores';
import { runDeletionStep } from './runDeletionStep';
import { buildVersionFile } from './sequenceArbitraries';
import { checkNewOutcome } from './sequenceInvariants';

/**
 * The state of one generated case.
 *
 * @typedef {object} Simulation
 * @property {object} app The stores and services of the current process.
 * @property {import('./propertyOptions').CoverageCounter} coverage
 * @property {number} writeCount Makes each new id and content unique.
 * @property {Set<string>} externallyRemovedIds Files that another app deleted.
 * @property {Set<string>} ungrantedIds Files that partial access has left out.
 * @property {() => void} [undo] Of the latest batch select or "Keep all".
 * @property {object} [checkedOutcome]
 */

function pickItem(items, index) {
  return items[index % items.length];
}

function defineFileStep(change) {
  return (simulation, { index }) => {
    const { mediaLibrary } = simulation.app;
    const id = pickItem(getLibraryIds(simulation.app), index);
    if (id) change(mediaLibrary, id, simulation);
  };
}

function defineGroupStep(change) {
  return (simulation, { groupIndex, memberIndex = 0 }) => {
    const { results, selection } = simulation.app;
    const group = pickItem(results.data.getGroups(), groupIndex);
    if (!group) return;
    const { asset } = pickItem(selection.getMembers(group), memberIndex);
    change(simulation, group, asset.id);
  };
}

const STEP_FUNCTIONS = {
  removeFile: defineFileStep((library, id, simulation) => {
    library.removeFile(id);
    simulation.externallyRemovedIds.add(id);
  }),
  removeKeptCopy({ app, externallyRemovedIds }, { index }) {
    const keptAsset = pickItem(app.review.entries, index)?.keptAsset;
    if (!keptAsset) return;
    app.mediaLibrary.removeFile(keptAsset.id);
    externallyRemovedIds.add(keptAsset.id);
  },
  editFile: defineFileStep((library, id, simulation) => {
    const file = library.files.get(id);
    const content = `edit ${simulation.writeCount++}`;
    library.addFile({ ...file, thumbnail: undefined });
    library.writeFile(id, buildBytes(content, file.bytes.length));
  }),
  touchFile: defineFileStep((library, id) =>
    library.writeFile(id, library.files.get(id).bytes),
  ),
  markFavorite: defineFileStep((library, id) =>
    library.updateAsset(id, { isFavorite: true }),
  ),
  makeUndeletable: defineFileStep((library, id) =>
    library.undeletableIds.add(id),
  ),
  addFile(simulation, { fileFields }) {
    const id = `added${simulation.writeCount++}`;
    simulation.app.mediaLibrary.addFile(buildVersionFile(id, fileFields));
  },
  toggleFullStorage({ app }) {
    app.storage.isFull = !app.storage.isFull;
  },
  setAccess({ app, ungrantedIds }, { status, index }) {
    app.mediaLibrary.permissionStatus = status;
    app.mediaLibrary.grantedIds = new Set(
      getLibraryIds(app).filter((_, fileIndex) => (fileIndex + index) % 4 > 0),
    );
    if (status !== 'partial') return;
    getLibraryIds(app)
      .filter(id => !app.mediaLibrary.isGranted(id))
      .forEach(id => ungrantedIds.add(id));
  },
  restoreAccess({ app }) {
    app.mediaLibrary.permissionStatus = 'full';
    return app.lifecycle.handleForeground();
  },
  toggle: defineGroupStep(({ app, coverage }, group, assetId) => {
    const refusal = app.selection.toggle(group, assetId);
    coverage.record(`toggle:${refusal ?? 'accepted'}`);
  }),
  keepThisOne: defineGroupStep(({ app }, group, assetId) =>
    app.selection.keepInsteadOfBest(group, assetId),
  ),
  keepAll: defineGroupStep((simulation, group) => {
    simulation.undo = simulation.app.hiddenGroups.hide(group);
  }),
  showHidden: ({ app }) => app.hiddenGroups.showAll(),
  selectAllButBest(simulation) {
    simulation.undo = simulation.app.selection.selectAllButBest();
  },
  toggleClear: ({ app: { selection } }) =>
    selection.isCleared ? selection.undoClear() : selection.clear(),
  undo({ app, undo, coverage }) {
    const { fileCount } = app.selection.totals;
    undo?.();
    coverage.record(
      'undo:effective',
      app.selection.totals.fileCount !== fileCount,
    );
  },
  async scan({ app, coverage }) {
    await app.scan.start(SIMILARITY_OPTIONS);
    coverage.record(`scan:${app.scan.run.state}`);
  },
  async restart(simulation) {
    simulation.app = await restartStores(simulation.app);
    simulation.undo = undefined;
  },
  delete: (simulation, step) => runDeletionStep(simulation, step, runStep),
};

/** @param {Simulation} simulation */
export async function runStep(simulation, step) {
  if (step === null) return;
  simulation.coverage.record(step.type);
  await STEP_FUNCTIONS[step.type](simulation, step);
  checkNewOutcome(simulation);
}
