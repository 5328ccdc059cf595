import { requireAccessScope } from '@/domain/permission';
import { measureUsage } from '@/domain/reports/storageUsage';
import { createGroup } from '@/domain/results/createGroup';
import { ScanResults } from '@/domain/results/ScanResults';
import { findSimilarGroups } from '@/domain/similarity/findSimilarGroups';
import { findIdenticalGroups } from './findIdenticalGroups';
import { groupAssetsBySize } from './groupAssetsBySize';
import { listLibrary } from './listLibrary';
import { ReadTracker } from './ReadTracker';
import { ScanError } from './ScanError';
import { createFilterPredicate } from './scanFilter';

/**
 * @typedef {object} ScanProgress
 * @property {'listing' | 'sizeGrouping' | 'checksumming' | 'similarity'} phase
 * @property {number} processedCount Files processed in this phase.
 * @property {number | null} totalCount Files in this phase; null until known.
 * @property {number} listedCount
 * @property {number} candidateCount Files that share a size.
 * @property {number} bytesHashed
 * @property {import('@/domain/model').PhotoAsset | null} currentAsset
 */

async function filterAssets(
  assetsById,
  filter,
  { scheduler, readTracker, onProgress },
) {
  const matchesFilter = createFilterPredicate(filter);
  const assets = [];
  let filesScanned = 0;
  await scheduler.forEach(assetsById.values(), asset => {
    if (!matchesFilter(asset)) return;
    filesScanned += 1;
    if (asset.sizeBytes > 0) {
      assets.push(asset);
    } else {
      readTracker.skipFile(
        asset,
        asset.sizeBytes === 0 ? 'empty' : 'unknownSize',
      );
    }
  });
  if (filesScanned === 0) {
    throw new ScanError(
      'noPhotos',
      `None of ${assetsById.size} listed assets is in scope`,
    );
  }
  onProgress({ listedCount: filesScanned });
  return { assets, filesScanned };
}

async function addIdenticalGroups(assets, addGroup, context) {
  const { scheduler, onProgress } = context;
  onProgress({ phase: 'sizeGrouping' });
  const candidates = (await groupAssetsBySize(assets, scheduler)).flat();

  const candidateCount = candidates.length;
  onProgress({
    phase: 'checksumming',
    candidateCount,
    totalCount: candidateCount,
  });
  let bytesHashed = 0;
  const onBytesHashed = byteCount => {
    bytesHashed += byteCount;
    onProgress({ bytesHashed });
  };
  const groups = await findIdenticalGroups(candidates, {
    ...context,
    onBytesHashed,
  });
  await scheduler.forEach(groups, ({ digest, members }) =>
    addGroup(
      { kind: 'identical', sha256: digest, documentImageIds: [] },
      members,
    ),
  );
}

async function addSimilarGroups(assets, addGroup, context) {
  const { results, scan, scheduler, onProgress } = context;
  // An identical group enters once, as its best copy.
  const distinctAssets = [];
  await scheduler.forEach(assets, asset => {
    const group = results.getOwningGroup(asset.id);
    if (!group || group.bestId === asset.id) distinctAssets.push(asset);
  });

  onProgress({
    phase: 'similarity',
    processedCount: 0,
    totalCount: distinctAssets.length,
  });
  const groups = await findSimilarGroups({
    ...context,
    assets: distinctAssets,
    strictness: scan.strictness,
  });
  await scheduler.forEach(groups, ({ members, documentImageIds }) =>
    addGroup({ kind: 'similar', sha256: null, documentImageIds }, members),
  );
}

/**
 * Runs the scan pipeline. It only reads the library.
 *
 * @param {import('@/domain/model').ScanRun} scan
 * @param {object} dependencies
 * @param {(changes: Partial<ScanProgress>) => void} dependencies.onProgress
 * @throws {ScanError | MediaLibraryError | CancellationError}
 */
export async function runScan(
  scan,
  { mediaLibrary, fingerprints, createId, scheduler, onProgress },
) {
  const { assetsById, accessScope } = await listLibrary({
    mediaLibrary,
    scheduler,
    onProgress,
  });
  const readTracker = new ReadTracker(mediaLibrary, accessScope);
  const results = new ScanResults();
  const context = {
    scan,
    results,
    mediaLibrary,
    fingerprints,
    readTracker,
    scheduler,
    onProgress,
  };
  const addGroup = (fields, members) =>
    results.addGroup(
      createGroup({ id: createId(), scanId: scan.id, ...fields }, members),
      members,
    );

  const { assets, filesScanned } = await filterAssets(
    assetsById,
    scan.filter,
    context,
  );
  await addIdenticalGroups(assets, addGroup, context);
  if (scan.similarityEnabled) {
    await addSimilarGroups(assets, addGroup, context);
  }
  results.usage = await measureUsage(assets, scheduler);
  results.skippedFiles = [...readTracker.skippedFilesById.values()];

  await requireAccessScope(mediaLibrary, accessScope);
  readTracker.assertAnyReadSucceeded();
  return {
    results,
    accessScope,
    filesScanned,
    listedAssetsById: assetsById,
  };
}
