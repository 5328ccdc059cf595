// A native sort cannot yield. This many items take a few milliseconds.
const MAX_NATIVE_SORT_LENGTH = 1024;
const ITEMS_PER_CHECKPOINT = 1024;

async function mergeSorted(left, right, compare, scheduler) {
  const merged = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const isLeftFirst = compare(left[leftIndex], right[rightIndex]) <= 0;
    merged.push(isLeftFirst ? left[leftIndex++] : right[rightIndex++]);
    if (merged.length % ITEMS_PER_CHECKPOINT === 0) {
      await scheduler.checkpoint();
    }
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

/**
 * A stable merge sort that yields to the event loop.
 *
 * @template T
 * @param {T[]} items
 * @param {(first: T, second: T) => number} compare
 * @param {import('@/domain/Scheduler').Scheduler} scheduler
 * @returns {Promise<T[]>} A sorted copy of `items`.
 */
export async function sortInSlices(items, compare, scheduler) {
  await scheduler.checkpoint();
  if (items.length <= MAX_NATIVE_SORT_LENGTH) return [...items].sort(compare);
  const middle = Math.floor(items.length / 2);
  const left = await sortInSlices(items.slice(0, middle), compare, scheduler);
  const right = await sortInSlices(items.slice(middle), compare, scheduler);
  return mergeSorted(left, right, compare, scheduler);
}
