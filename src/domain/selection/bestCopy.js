/** @typedef {import('@/domain/model').PhotoAsset} PhotoAsset */

function getPixelCount(asset) {
  return asset.width * asset.height;
}

// An unknown date sorts last.
function compareCreatedAt(first, second) {
  if (first.createdAt === second.createdAt) return 0;
  if (first.createdAt === null) return 1;
  if (second.createdAt === null) return -1;
  return first.createdAt < second.createdAt ? -1 : 1;
}

// MediaStore ids are decimal numbers, where 9 is smaller than 10. For any
// other id the subtraction is NaN, and the string order decides.
function compareIds(first, second) {
  if (first.id === second.id) return 0;
  return (
    Number(first.id) - Number(second.id) || (first.id < second.id ? -1 : 1)
  );
}

/**
 * Sort comparator: most pixels first, then the oldest, then the smallest id.
 *
 * @param {PhotoAsset} first
 * @param {PhotoAsset} second
 */
export function compareBestFirst(first, second) {
  return (
    getPixelCount(second) - getPixelCount(first) ||
    compareCreatedAt(first, second) ||
    compareIds(first, second)
  );
}

/**
 * @param {PhotoAsset} bestAsset
 * @param {PhotoAsset} secondAsset The next member in best-copy order.
 * @returns {'mostPixels' | 'oldest' | null} Null when only the id or a missing
 *   date decided.
 */
export function getBestCopyReason(bestAsset, secondAsset) {
  if (getPixelCount(bestAsset) > getPixelCount(secondAsset)) {
    return 'mostPixels';
  }
  const isOlder =
    secondAsset.createdAt !== null &&
    compareCreatedAt(bestAsset, secondAsset) < 0;
  return isOlder ? 'oldest' : null;
}
