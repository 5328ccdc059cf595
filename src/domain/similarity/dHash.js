const COLUMN_COUNT = 9;
const ROW_COUNT = 8;

/** The largest Hamming distance at which two photos can be similar. */
export const MAX_DISTANCE_BY_STRICTNESS = { strict: 4, normal: 8, loose: 12 };

/**
 * The 64-bit difference hash: one byte per row of a 9×8 grid, in which a bit is
 * set where a cell is darker than its right neighbour.
 *
 * @param {import('./LumaImage').LumaImage} lumaImage
 * @returns {string} 16 hex digits.
 */
export function computeDHash(lumaImage) {
  const grid = lumaImage.resampleToGrid(COLUMN_COUNT, ROW_COUNT);
  const hexBytes = [];
  for (let row = 0; row < ROW_COUNT; row++) {
    let byte = 0;
    for (let column = 0; column < COLUMN_COUNT - 1; column++) {
      const index = row * COLUMN_COUNT + column;
      byte = (byte << 1) | (grid[index] < grid[index + 1] ? 1 : 0);
    }
    hexBytes.push(byte.toString(16).padStart(2, '0'));
  }
  return hexBytes.join('');
}

/** @typedef {{ high: number, low: number }} HashBits Two signed 32-bit words. */

/** @returns {HashBits} */
export function parseDHash(dHash) {
  return {
    high: parseInt(dHash.slice(0, 8), 16) | 0,
    low: parseInt(dHash.slice(8), 16) | 0,
  };
}

/** Returns the number of set bits of every 16-bit value. */
export function buildBitCountTable() {
  const bitCounts = new Uint8Array(0x10000);
  for (let value = 1; value < bitCounts.length; value++) {
    bitCounts[value] = bitCounts[value >> 1] + (value & 1);
  }
  return bitCounts;
}
