import { encode } from 'jpeg-js';

/** Returns a 72×64 JPEG of one gray level. */
export function buildJpeg(grayLevel = 128) {
  const data = Buffer.alloc(72 * 64 * 4, grayLevel);
  return encode({ width: 72, height: 64, data }, 100).data;
}
