import { buildBitCountTable } from './dHash';

const TABLE_COUNT = 4;
const KEY_COUNT = 0x10000;
const END_OF_LIST = -1;

// Neighbouring dHash bits are correlated, so a key made of whole rows would
// crowd a few buckets. These disjoint masks spread each key over the picture.
function buildKey(first, second, third, fourth) {
  return (
    (first & 0x8822) | (second & 0x4411) | (third & 0x2288) | (fourth & 0x1144)
  );
}

/** Splits the 64 bits into four 16-bit keys; each bit is in exactly one. */
function splitIntoKeys({ high, low }) {
  return [
    buildKey(high >>> 16, high, low >>> 16, low),
    buildKey(high, low >>> 16, low, high >>> 16),
    buildKey(low >>> 16, low, high >>> 16, high),
    buildKey(low, high >>> 16, high, low >>> 16),
  ];
}

/** Entry `radius` lists every 16-bit mask with that many set bits. */
function buildMasksByRadius(maxRadius) {
  const masksByRadius = [[0]];
  for (let radius = 1; radius <= maxRadius; radius++) {
    const masks = [];
    for (const mask of masksByRadius[radius - 1]) {
      for (let bit = 0x8000; bit > mask; bit >>= 1) masks.push(mask | bit);
    }
    masksByRadius.push(masks);
  }
  return masksByRadius;
}

/**
 * Finds the 64-bit hashes within `maxDistance` of a query by multi-index
 * hashing. Search step `s` probes table `s % 4` for keys that differ in exactly
 * `floor(s / 4)` bits. A hash that steps 0 to `s` miss differs in more than `s`
 * bits, so `maxDistance + 1` steps find every match.
 *
 * @template T
 */
export class HammingIndex {
  /** @type {T[]} */
  values = [];
  searchCount = 0;

  /** @param {{ capacity: number, maxDistance: number }} options */
  constructor({ capacity, maxDistance }) {
    this.maxDistance = maxDistance;
    this.bitCounts = buildBitCountTable();
    this.masksByRadius = buildMasksByRadius(
      Math.floor(maxDistance / TABLE_COUNT),
    );
    this.highWords = new Int32Array(capacity);
    this.lowWords = new Int32Array(capacity);
    // The last search that returned each entry; several tables can find it.
    this.lastSearchNumbers = new Int32Array(capacity);
    // A bucket is a linked list of entry indexes, newest first.
    this.tables = Array.from({ length: TABLE_COUNT }, () => ({
      heads: new Int32Array(KEY_COUNT).fill(END_OF_LIST),
      next: new Int32Array(capacity),
    }));
  }

  /**
   * @param {import('./dHash').HashBits} hash
   * @param {T} value
   */
  addEntry(hash, value) {
    const index = this.values.length;
    this.values.push(value);
    this.highWords[index] = hash.high;
    this.lowWords[index] = hash.low;
    splitIntoKeys(hash).forEach((key, tableIndex) => {
      const { heads, next } = this.tables[tableIndex];
      next[index] = heads[key];
      heads[key] = index;
    });
  }

  /**
   * Stops at `maxMatchCount`, so that a crowded bucket costs bounded time.
   *
   * @param {import('./dHash').HashBits} hash
   * @returns {Array<{ value: T, distance: number }>} Unsorted.
   */
  findMatches(hash, maxMatchCount) {
    const { maxDistance, bitCounts, highWords, lowWords, lastSearchNumbers } =
      this;
    const { high, low } = hash;
    const keys = splitIntoKeys(hash);
    const searchNumber = ++this.searchCount;
    const matches = [];
    for (let step = 0; step <= maxDistance; step++) {
      const { heads, next } = this.tables[step % TABLE_COUNT];
      const key = keys[step % TABLE_COUNT];
      const masks = this.masksByRadius[Math.floor(step / TABLE_COUNT)];
      const maskCount = masks.length;
      // Without a JIT, an iterator or a call here would dominate the search.
      for (let maskIndex = 0; maskIndex < maskCount; maskIndex++) {
        let index = heads[key ^ masks[maskIndex]];
        for (; index !== END_OF_LIST; index = next[index]) {
          const highDifference = high ^ highWords[index];
          const lowDifference = low ^ lowWords[index];
          const distance =
            bitCounts[highDifference >>> 16] +
            bitCounts[highDifference & 0xffff] +
            bitCounts[lowDifference >>> 16] +
            bitCounts[lowDifference & 0xffff];
          if (distance > maxDistance) continue;
          if (lastSearchNumbers[index] === searchNumber) continue;
          lastSearchNumbers[index] = searchNumber;
          matches.push({ value: this.values[index], distance });
          if (matches.length === maxMatchCount) return matches;
        }
      }
    }
    return matches;
  }
}
