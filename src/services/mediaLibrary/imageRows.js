import { AssetField, MediaType, Query } from 'expo-media-library';
import { runAndRelease } from './sharedObjects';

// A result is converted to objects on the JavaScript thread in one block.
const PAGE_SIZE = 2000;

/** @typedef {import('expo-media-library').AssetMetadata} ImageRow */

/** @param {number | null} timeMs */
export function formatIsoTime(timeMs) {
  return Number.isFinite(timeMs) ? new Date(timeMs).toISOString() : null;
}

function queryPage({ timeField, onlyFavorites, cursorMs, limit }) {
  return runAndRelease(new Query(), query => {
    query.eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);
    if (onlyFavorites) {
      query.eq(AssetField.IS_FAVORITE, true);
    }
    if (cursorMs !== null) {
      // iOS rounds the times that it returns, but compares exact ones.
      query.gte(timeField, cursorMs - 1);
    }
    return query.orderBy(timeField).limit(limit).exeForMetadata();
  });
}

/**
 * Reads the system's index of visible images, which omits trashed, pending and
 * hidden ones. Pages start at a time, because a concurrent deletion would make
 * an offset skip a row.
 *
 * @param {object} options
 * @param {'creationTime' | 'modificationTime'} [options.timeField]
 * @param {boolean} [options.onlyFavorites]
 * @param {AbortSignal} [options.signal]
 * @param {() => void} [options.onPage]
 * @returns {Promise<Map<string, ImageRow>>} Rows by id, in ascending order of
 *   `timeField` with null times first.
 */
export async function queryImageRows({
  timeField = AssetField.MODIFICATION_TIME,
  onlyFavorites = false,
  signal,
  onPage,
} = {}) {
  const rowsById = new Map();
  let cursorMs = null;
  let limit = PAGE_SIZE;
  while (!signal?.aborted) {
    const rows = await queryPage({ timeField, onlyFavorites, cursorMs, limit });
    rows.forEach(row => rowsById.set(row.id, row));
    onPage?.();
    if (rows.length < limit) {
      break;
    }
    const lastTimeMs = rows.at(-1)[timeField] ?? null;
    if (lastTimeMs !== null && (cursorMs === null || lastTimeMs > cursorMs)) {
      cursorMs = lastTimeMs;
      limit = PAGE_SIZE;
    } else {
      // More rows than `limit` share the cursor's time.
      limit *= 2;
    }
  }
  return rowsById;
}
