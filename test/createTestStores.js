import { createStores } from '@/store/createStores';
import { FakeBilling } from '../dev/FakeBilling';
import { createSequentialId } from './builders';
import { FakeMediaLibrary } from './FakeMediaLibrary';
import { FakeStorage } from './FakeStorage';

export const SIMILARITY_OPTIONS = {
  similarityEnabled: true,
  strictness: 'normal',
  filter: null,
};

/**
 * Builds fake services. Pass a service to use it in place of a new fake; the
 * remaining options configure the `FakeMediaLibrary`.
 */
export function createTestServices({
  isPremium = false,
  mediaLibrary,
  billing,
  storage,
  ...libraryOptions
} = {}) {
  return {
    mediaLibrary: mediaLibrary ?? new FakeMediaLibrary(libraryOptions),
    billing: billing ?? new FakeBilling({ isOwned: isPremium }),
    storage: storage ?? new FakeStorage(),
    createId: createSequentialId,
  };
}

/** Launches the real stores as `App` does. Returns the stores and the services. */
export async function createTestStores(options) {
  const services = createTestServices(options);
  const stores = createStores(services);
  stores.purchase.subscribe();
  await stores.lifecycle.launch();
  return { ...stores, ...services };
}

/** Launches the stores and completes one scan. */
export async function createScannedStores({ scanOptions, ...options }) {
  const app = await createTestStores({
    isPremium: Boolean(scanOptions),
    ...options,
  });
  await app.scan.start(scanOptions);
  return app;
}

/** Launches again from what `app` has stored so far, as after a killed process. */
export async function restartStores(app, options) {
  const nextApp = await createTestStores({
    mediaLibrary: app.mediaLibrary,
    storage: app.storage.createSnapshot(),
    ...options,
  });
  await nextApp.results.load();
  return nextApp;
}

/** Returns the group of `kind` that holds `assetId`. */
export function findGroup(app, assetId, kind = 'identical') {
  return app.results.data
    .getGroups()
    .find(group => group.kind === kind && group.memberIds.includes(assetId));
}

/** Returns the member ids of each visible group of `kind`. */
export function getMemberIds(app, kind = 'identical') {
  return app.results.groupsByKind[kind].map(group => group.memberIds);
}

/** Returns the selected ids of all groups, sorted. */
export function getAllSelectedIds(app) {
  return app.results.data
    .getGroups()
    .flatMap(group => [...app.selection.getSelectedIds(group.id)])
    .sort();
}

/** Taps the checkbox of each file. Returns the last tap's refusal, or null. */
export function toggleAssets(app, assetIds, kind = 'identical') {
  return assetIds
    .map(id => app.selection.toggle(findGroup(app, id, kind), id))
    .pop();
}

/** Returns the ids of the files that exist in the library, sorted. */
export function getLibraryIds(app) {
  return [...app.mediaLibrary.files.keys()].sort();
}

/** Runs `callback` while each deletion dialog is open, then gives `response`. */
export function interceptDialog(app, callback, response = 'confirmed') {
  app.mediaLibrary.respondToDeletionRequest = async assets => {
    await callback(assets);
    return response;
  };
}

/** Awaits `callback`, with the call's arguments, before each call of a library method. */
export function interceptLibraryCall({ mediaLibrary }, methodName, callback) {
  const method = mediaLibrary[methodName].bind(mediaLibrary);
  mediaLibrary[methodName] = async (...parameters) => {
    await callback(...parameters);
    return method(...parameters);
  };
}

/** Stands in for a call that never returns. */
export function waitForever() {
  return new Promise(() => {});
}

/** Opens Review and taps Delete. */
export async function reviewAndDelete(app) {
  await app.review.open();
  await app.deletion.deleteReviewed();
}

/** Taps Delete, and resolves once a dialog is open that never responds. */
export function openUnansweredDialog(app) {
  return new Promise(resolve => {
    interceptDialog(app, () => {
      resolve();
      return waitForever();
    });
    reviewAndDelete(app);
  });
}

/** Returns `status` or `status:reason` of each file on Outcome, by asset id. */
export function getOutcomeStatuses(app) {
  return Object.fromEntries(
    app.deletion.outcome.items.map(({ asset, status, reason }) => [
      asset.id,
      reason ? `${status}:${reason}` : status,
    ]),
  );
}
