import { findLargestGroups } from '@/domain/results/sortGroups';
import { MONTHS_PER_YEAR, UsageCounter } from './storageUsage';

const LARGEST_GROUP_COUNT = 10;

/** @typedef {{ totalBytes: number, recoverableBytes: number }} ByteShare */

/**
 * @typedef {object} Report
 * @property {number} totalBytes
 * @property {{ identical: number, similar: number, other: number }} bytesByKind
 * @property {(ByteShare & { folder: string })[]} folders Largest first.
 * @property {(ByteShare & { year: number, months: ByteShare[] })[]} years The
 *   years that have photos, oldest first, with twelve months each.
 * @property {ByteShare} undated Photos without a date.
 * @property {import('@/domain/model').DuplicateGroup[]} largestGroups
 */

/** @param {ByteShare[]} shares */
export function sumShares(shares) {
  return {
    totalBytes: shares.reduce((sum, share) => sum + share.totalBytes, 0),
    recoverableBytes: shares.reduce(
      (sum, share) => sum + share.recoverableBytes,
      0,
    ),
  };
}

function getShare(totals, recoverables, key) {
  return {
    totalBytes: totals.get(key) ?? 0,
    recoverableBytes: recoverables.get(key) ?? 0,
  };
}

function buildYears(totals, recoverables) {
  const monthIndexes = [...totals.keys()].filter(
    monthIndex => monthIndex !== null,
  );
  const years = new Set(
    monthIndexes.map(monthIndex => Math.floor(monthIndex / MONTHS_PER_YEAR)),
  );
  return [...years]
    .sort((first, second) => first - second)
    .map(year => {
      const months = Array.from({ length: MONTHS_PER_YEAR }, (_, month) =>
        getShare(totals, recoverables, year * MONTHS_PER_YEAR + month),
      );
      return { year, months, ...sumShares(months) };
    });
}

/**
 * @param {import('@/domain/results/ScanResults').ScanResults} results
 * @param {import('@/domain/model').DuplicateGroup[]} visibleGroups
 * @returns {Report}
 */
export function buildReport(results, visibleGroups) {
  const total = new UsageCounter(results.usage);
  const recoverable = new UsageCounter();
  const duplicateBytes = { identical: 0, similar: 0 };
  for (const group of visibleGroups) {
    duplicateBytes[group.kind] += group.reclaimableBytes;
    for (const asset of results.getAssets(group.memberIds.slice(1))) {
      recoverable.add(asset, asset.sizeBytes);
    }
  }

  const { totalBytes } = results.usage;
  return {
    totalBytes,
    bytesByKind: {
      ...duplicateBytes,
      other: totalBytes - duplicateBytes.identical - duplicateBytes.similar,
    },
    folders: [...total.byFolder.keys()]
      .map(folder => ({
        folder,
        ...getShare(total.byFolder, recoverable.byFolder, folder),
      }))
      .sort((first, second) => second.totalBytes - first.totalBytes),
    years: buildYears(total.byMonth, recoverable.byMonth),
    undated: getShare(total.byMonth, recoverable.byMonth, null),
    largestGroups: findLargestGroups(visibleGroups, LARGEST_GROUP_COUNT),
  };
}
