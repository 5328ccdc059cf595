import { sumSizeBytes } from '@/domain/collections';

/**
 * The size of all scanned files. Each list adds up to `totalBytes`.
 *
 * @typedef {object} StorageUsage
 * @property {number} totalBytes
 * @property {[string, number][]} byFolder Folder name and bytes.
 * @property {[number | null, number][]} byMonth Month index and bytes.
 */

export const MONTHS_PER_YEAR = 12;

/** Returns `year × 12 + month` in local time, or null for an unknown date. */
function getMonthIndex({ createdAt }) {
  if (createdAt === null) return null;
  const date = new Date(createdAt);
  return date.getFullYear() * MONTHS_PER_YEAR + date.getMonth();
}

/** Accumulates bytes by folder and by month. */
export class UsageCounter {
  constructor({ byFolder, byMonth } = {}) {
    this.byFolder = new Map(byFolder);
    this.byMonth = new Map(byMonth);
  }

  add(asset, sizeBytes) {
    const monthIndex = getMonthIndex(asset);
    this.byFolder.set(
      asset.folder,
      (this.byFolder.get(asset.folder) ?? 0) + sizeBytes,
    );
    this.byMonth.set(
      monthIndex,
      (this.byMonth.get(monthIndex) ?? 0) + sizeBytes,
    );
  }

  /** @returns {StorageUsage} */
  toUsage(totalBytes) {
    const hasBytes = ([, sizeBytes]) => sizeBytes > 0;
    return {
      totalBytes,
      byFolder: [...this.byFolder].filter(hasBytes),
      byMonth: [...this.byMonth].filter(hasBytes),
    };
  }
}

/** @returns {Promise<StorageUsage>} */
export async function measureUsage(assets, scheduler) {
  const counter = new UsageCounter();
  await scheduler.forEach(assets, asset => counter.add(asset, asset.sizeBytes));
  return counter.toUsage(sumSizeBytes(assets));
}

/** @returns {StorageUsage} */
export function subtractUsage(usage, assets) {
  const counter = new UsageCounter(usage);
  assets.forEach(asset => counter.add(asset, -asset.sizeBytes));
  return counter.toUsage(usage.totalBytes - sumSizeBytes(assets));
}
