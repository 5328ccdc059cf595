/** The invariants, judged from the fake library's files and not the app's checks. */
import { sumSizeBytes } from '@/domain/collections';
import { getAllSelectedIds, getOutcomeStatuses } from '../createTestStores';

function isCopyOf(file, other, kind) {
  const [content, otherContent] = [file, other].map(({ bytes, thumbnail }) =>
    kind === 'identical' ? bytes : thumbnail?.data,
  );
  return (
    Boolean(content && otherContent) &&
    Buffer.compare(content, otherContent) === 0
  );
}

/** Returns a message for each file that a system request must not hold. */
export function findRequestViolations(
  { app, coverage },
  assets,
  reviewedEntries,
) {
  const { files } = app.mediaLibrary;
  const selectedIds = getAllSelectedIds(app);
  const requestedIds = assets.map(asset => asset.id);

  return assets.flatMap(({ id, isFavorite }) => {
    const entry = reviewedEntries.find(({ deletableAssets }) =>
      deletableAssets.some(asset => asset.id === id),
    );
    if (!entry) return `Review did not show ${id}`;
    if (!selectedIds.includes(id)) return `${id} is not selected`;
    if (!files.has(id)) return `${id} does not exist`;
    if (files.get(id).asset.isFavorite && !isFavorite) {
      return `${id} became a favorite`;
    }

    const { group } = entry;
    coverage.record(`sent:${group.kind}`);
    const hasKeptCopy = app.results.data
      .getAllCopyIds(group)
      .filter(copyId => !selectedIds.includes(copyId))
      .filter(copyId => !requestedIds.includes(copyId) && files.has(copyId))
      .some(copyId => isCopyOf(files.get(id), files.get(copyId), group.kind));
    return hasKeptCopy ? [] : `${id} has no existing kept copy`;
  });
}

/** Every group keeps a member, and the totals count each visible file once. */
export function checkSelections({ app }) {
  const { results, selection } = app;
  for (const group of results.data.getGroups()) {
    const selectedIds = selection.getSelectedIds(group.id);
    expect(group.memberIds.every(id => selectedIds.has(id))).toBe(false);
  }

  const visibleIds = new Set(
    results.visibleGroups.flatMap(({ id }) => [
      ...selection.getSelectedIds(id),
    ]),
  );
  expect(selection.totals.fileCount).toBe(visibleIds.size);
  expect(selection.totals.sizeBytes).toBe(
    sumSizeBytes(results.data.getAssets([...visibleIds])),
  );
}

function isStatusCorrect({ asset: { id }, status, reason }, simulation) {
  const { app, externallyRemovedIds, ungrantedIds } = simulation;
  const { files, undeletableIds, permissionStatus } = app.mediaLibrary;
  switch (status) {
    case 'deleted':
      // Under partial access, a confirmed request is the only evidence.
      return !files.has(id) || (undeletableIds.has(id) && ungrantedIds.has(id));
    case 'missing':
      return (
        !files.has(id) || (reason === 'notVisible' && ungrantedIds.has(id))
      );
    case 'unknown':
      return permissionStatus === 'denied';
    case 'declined':
      return (
        files.has(id) ||
        (permissionStatus !== 'full' && externallyRemovedIds.has(id))
      );
    default:
      // Another app can remove a failed file while a later dialog is open.
      return files.has(id) || externallyRemovedIds.has(id);
  }
}

/** Compares an Outcome with the library at the moment when it appears. */
export function checkNewOutcome(simulation) {
  const { outcome } = simulation.app.deletion;
  if (outcome === null || outcome === simulation.checkedOutcome) return;
  simulation.checkedOutcome = outcome;

  Object.values(getOutcomeStatuses(simulation.app)).forEach(status =>
    simulation.coverage.record(status),
  );
  expect(
    outcome.items.filter(item => !isStatusCorrect(item, simulation)),
  ).toEqual([]);
}
