/** An in-memory `KeyValueStorage`. */
export class FakeStorage {
  /** Makes `set` throw, as MMKV does on a full disk. */
  isFull = false;
  /** @type {RegExp | null} Makes `set` throw for the matching keys only. */
  failingKeyPattern = null;

  /** @param {Iterable<[string, string]>} [entries] */
  constructor(entries = []) {
    this.values = new Map(entries);
  }

  getString(key) {
    return this.values.get(key);
  }

  set(key, value) {
    if (this.isFull || this.failingKeyPattern?.test(key)) {
      throw new Error(`set: no disk space for key ${key}`);
    }
    this.values.set(key, value);
  }

  remove(key) {
    this.values.delete(key);
  }

  getAllKeys() {
    return [...this.values.keys()];
  }

  /** Returns what the next launch would read if the process died now. */
  createSnapshot() {
    return new FakeStorage(this.values);
  }
}
