import * as v from 'valibot';

/**
 * The fields that PhotoKit loads from an asset's resources, one asset at a time.
 *
 * @typedef {object} AssetDetails
 * @property {string | null} filename
 * @property {number | null} sizeBytes
 * @property {boolean} isLivePhoto
 * @property {boolean} isScreenshot
 */

const RecordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    modificationTime: v.nullish(v.number()),
    filename: v.nullable(v.string()),
    sizeBytes: v.number(),
    isLivePhoto: v.boolean(),
    isScreenshot: v.boolean(),
  }),
);

/** Stores `AssetDetails` by id. An entry is valid for one modification time. */
export class AssetDetailsCache {
  /** @param {import('../../interfaces').KeyValueStorage} storage */
  constructor(storage) {
    this.storage = storage;
  }

  /** @returns {AssetDetails | null} */
  getDetails({ id, modificationTime }) {
    const { success, output } = v.safeParse(
      RecordSchema,
      this.storage.getString(id),
    );
    return success && output.modificationTime === modificationTime
      ? output
      : null;
  }

  /** @param {AssetDetails} details */
  saveDetails({ id, modificationTime }, details) {
    // PhotoKit may know a missing size at the next scan.
    if (!details.sizeBytes) {
      return;
    }
    try {
      this.storage.set(id, JSON.stringify({ modificationTime, ...details }));
    } catch {
      // The disk is full. The next scan fetches these details again.
    }
  }

  /** Removes the entry of every id that `rowsById` lacks. */
  removeStaleEntries(rowsById, scheduler) {
    return scheduler.forEach(this.storage.getAllKeys(), id => {
      if (!rowsById.has(id)) {
        this.storage.remove(id);
      }
    });
  }
}
