/** A `KeyValueStorage` over the `localStorage` keys that start with `prefix`. */
export class BrowserStorage {
  isFull = false;

  constructor(prefix) {
    this.prefix = prefix;
  }

  getString(key) {
    return localStorage.getItem(this.prefix + key) ?? undefined;
  }

  set(key, value) {
    if (this.isFull)
      throw new Error(`set: the storage switch is "full" for key ${key}`);
    localStorage.setItem(this.prefix + key, value);
  }

  remove(key) {
    localStorage.removeItem(this.prefix + key);
  }

  getAllKeys() {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }
}
