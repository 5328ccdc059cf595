const WIDTH = 72;
const HEIGHT = 64;
// One block per cell of the 9×8 dHash grid.
const BLOCK_SIZE = 8;
const COLUMN_COUNT = WIDTH / BLOCK_SIZE;
const BLOCK_COUNT = COLUMN_COUNT * (HEIGHT / BLOCK_SIZE);

/**
 * @param {number | string} seed
 * @returns {() => number} A deterministic generator of numbers in [0, 1).
 */
export function createRandom(seed) {
  // FNV-1a of the seed starts a counter that the MurmurHash3 finalizer mixes.
  let state = 0x811c9dc5;
  for (const character of String(seed)) {
    state = Math.imul(state ^ character.charCodeAt(0), 0x01000193);
  }
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
}

/**
 * @param {(x: number, y: number) => number[]} getPixel Returns RGB or RGBA.
 * @returns {import('@/services/interfaces').Thumbnail}
 */
export function drawThumbnail(
  getPixel,
  { width = WIDTH, height = HEIGHT } = {},
) {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data.set(getPixel(x, y), (y * width + x) * 4);
    }
  }
  return { width, height, data };
}

/**
 * Builds a textured picture that is not a document image. The variations 0 to 5
 * of one seed differ in exposure and group at every strictness. Different seeds
 * do not group.
 *
 * @param {number | string} seed
 */
export function buildThumbnail(seed, { variation = 0 } = {}) {
  const getRandom = createRandom(seed);
  const blockColors = Array.from({ length: BLOCK_COUNT }, (_, index) => {
    const level = Math.floor(getRandom() * 160) + variation * 3;
    // Alternating saturated hues cannot be mistaken for paper.
    return index % 2 === 0
      ? [level + 80, level, level]
      : [level, level + 25, level + 80];
  });
  return drawThumbnail((x, y) => {
    const row = Math.floor(y / BLOCK_SIZE);
    return blockColors[row * COLUMN_COUNT + Math.floor(x / BLOCK_SIZE)];
  });
}
