/**
 * Calls `operation` with an Expo shared object, then frees its native memory
 * without waiting for garbage collection.
 *
 * @template {{ release: () => void }} S
 * @template T
 * @param {S} sharedObject
 * @param {(sharedObject: S) => Promise<T>} operation
 * @returns {Promise<T>}
 */
export async function runAndRelease(sharedObject, operation) {
  try {
    return await operation(sharedObject);
  } finally {
    sharedObject.release();
  }
}
