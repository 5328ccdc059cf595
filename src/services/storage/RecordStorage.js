import * as v from 'valibot';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * JSON records over a `KeyValueStorage`. A failed write never throws, because
 * a scan or a deletion must finish on a full phone.
 */
export class RecordStorage {
  /**
   * @param {import('@/services/interfaces').KeyValueStorage} storage
   * @param {{ onWriteError: () => void, onCorruptRecord: () => void }} listeners
   */
  constructor(storage, listeners) {
    this.storage = storage;
    this.listeners = listeners;
  }

  /** Returns null for an absent record. A record that fails `schema` is dropped. */
  read(key, schema) {
    const text = this.storage.getString(key);
    if (text === undefined) return null;
    const value = parseJson(text);
    if (v.is(schema, value)) return value;
    this.remove(key);
    this.listeners.onCorruptRecord();
    return null;
  }

  /** @returns {boolean} False when the record could not be written. */
  write(key, value) {
    try {
      this.storage.set(key, JSON.stringify(value));
      return true;
    } catch {
      this.listeners.onWriteError();
      return false;
    }
  }

  remove(key) {
    try {
      this.storage.remove(key);
    } catch {
      this.listeners.onWriteError();
    }
  }

  /** Returns a repository for the one record under `key`. */
  bindRecord(key, schema) {
    return {
      read: () => this.read(key, schema),
      write: value => this.write(key, value),
      remove: () => this.remove(key),
    };
  }
}
