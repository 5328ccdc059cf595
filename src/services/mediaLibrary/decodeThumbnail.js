import { toByteArray } from 'base64-js';
import { create as createExifParser } from 'exif-parser';
import { decode } from 'jpeg-js';

/** Eight pixels on each axis for every cell of the 9×8 difference hash. */
export const THUMBNAIL_SIZE = { width: 72, height: 64 };
export const THUMBNAIL_JPEG_QUALITY = 0.95;

// jpeg-js blocks Hermes for about one second per megapixel.
const MAX_MEGAPIXELS = 1;

// How an upright position maps to a stored one, by EXIF orientation.
const TRANSFORMS_BY_ORIENTATION = {
  2: { flipsX: true },
  3: { flipsX: true, flipsY: true },
  4: { flipsY: true },
  5: { swapsAxes: true },
  6: { swapsAxes: true, flipsY: true },
  7: { swapsAxes: true, flipsX: true, flipsY: true },
  8: { swapsAxes: true, flipsX: true },
};

function transformImage(image, { swapsAxes, flipsX, flipsY }) {
  const width = swapsAxes ? image.height : image.width;
  const height = swapsAxes ? image.width : image.height;
  const storedPixels = new Uint32Array(image.data.buffer);
  const uprightPixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const column = swapsAxes ? y : x;
      const row = swapsAxes ? x : y;
      const storedX = flipsX ? image.width - 1 - column : column;
      const storedY = flipsY ? image.height - 1 - row : row;
      uprightPixels[y * width + x] =
        storedPixels[storedY * image.width + storedX];
    }
  }
  return { width, height, data: new Uint8Array(uprightPixels.buffer) };
}

/**
 * Decodes a small JPEG and applies its EXIF orientation, which jpeg-js ignores.
 *
 * @param {string} jpegBase64
 * @returns {import('../interfaces').Thumbnail}
 */
export function decodeThumbnail(jpegBase64) {
  const bytes = toByteArray(jpegBase64);
  const { width, height, data } = decode(bytes, {
    useTArray: true,
    maxResolutionInMP: MAX_MEGAPIXELS,
  });
  // Without the second argument, exif-parser finds these globals through eval.
  const { tags } = createExifParser(bytes.buffer, {
    ArrayBuffer,
    DataView,
    Uint8Array,
  }).parse();
  const transform = TRANSFORMS_BY_ORIENTATION[tags.Orientation];
  const image = { width, height, data };
  return transform ? transformImage(image, transform) : image;
}
