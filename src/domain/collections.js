/** Appends `value` to the array that `map` holds under `key`. */
export function appendToMap(map, key, value) {
  const values = map.get(key);
  if (values) {
    values.push(value);
  } else {
    map.set(key, [value]);
  }
}

/** Splits `items` into consecutive arrays of at most `chunkSize` items. */
export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

/** @param {import('./model').PhotoAsset[]} assets */
export function sumSizeBytes(assets) {
  return assets.reduce((total, asset) => total + asset.sizeBytes, 0);
}

/** Returns a copy of `items` with `item` removed if present, else appended. */
export function toggleItem(items, item) {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

export function areSetsEqual(first, second) {
  return (
    first.size === second.size && [...first].every(item => second.has(item))
  );
}
