const WIDTH = 72;
const HEIGHT = 64;
// One block per cell of the 9×8 dHash grid.
const BLOCK_SIZE = 8;
const COLUMN_COUNT = WIDTH / BLOCK_SIZE;
const ROW_COUNT = HEIGHT / BLOCK_SIZE;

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
 * The mean levels decide the dHash. The contrasts between the upper and lower
 * half of a block decide the texture, independently of the dHash.
 */
function buildBlockRow(getRandom) {
  const getContrast = () => Math.round(getRandom() * 100) - 50;
  let meanLevel = 90;
  return Array.from({ length: COLUMN_COUNT }, () => {
    meanLevel += getRandom() < 0.5 ? -4 : 4;
    return {
      meanLevel,
      leftContrast: getContrast(),
      rightContrast: getContrast(),
    };
  });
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
  const blockRows = Array.from({ length: ROW_COUNT }, () =>
    buildBlockRow(getRandom),
  );
  return drawThumbnail((x, y) => {
    const row = Math.floor(y / BLOCK_SIZE);
    const block = blockRows[row][Math.floor(x / BLOCK_SIZE)];
    const isLeft = x % BLOCK_SIZE < BLOCK_SIZE / 2;
    const isUpper = y % BLOCK_SIZE < BLOCK_SIZE / 2;
    const contrast = isLeft ? block.leftContrast : block.rightContrast;
    const level =
      block.meanLevel + (isUpper ? contrast : -contrast) + variation * 3;
    // Red and blue stripes cannot be mistaken for paper.
    return row % 2 === 0
      ? [level + 60, level, level]
      : [level, level, level + 60];
  });
}
