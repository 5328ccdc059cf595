import moment from 'moment';

export const DAY_FORMAT = 'YYYY-MM-DD';

/**
 * Compiles a filter into a predicate. The date bounds are converted once,
 * because `moment` is too slow to call for each asset.
 *
 * @param {import('@/domain/model').ScanFilter | null} filter
 * @returns {(asset: import('@/domain/model').PhotoAsset) => boolean}
 */
export function createFilterPredicate(filter) {
  if (filter === null) return () => true;

  const { minBytes, maxBytes, from, to } = filter;
  const folders = new Set(filter.folders);
  const startAt = from && moment(from, DAY_FORMAT).startOf('day').toISOString();
  const endAt = to && moment(to, DAY_FORMAT).endOf('day').toISOString();

  return asset =>
    (folders.size === 0 || folders.has(asset.folder)) &&
    isInRange(asset.sizeBytes, minBytes, maxBytes) &&
    isInRange(asset.createdAt, startAt, endAt);
}

// A null bound is no limit. A null value fails every limit.
function isInRange(value, minimum, maximum) {
  if (value === null) return minimum === null && maximum === null;
  return (
    (minimum === null || value >= minimum) &&
    (maximum === null || value <= maximum)
  );
}
