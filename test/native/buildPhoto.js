import { buildBytes } from '../builders';

export const CREATED_MS = Date.parse('2026-03-03T12:00:00.123Z');
export const MODIFIED_MS = Date.parse('2026-03-04T08:30:00.000Z');

const DEFAULT_BYTES = buildBytes('photo');

/** A photo as the simulated operating system stores it. */
export function buildPhoto(fields) {
  return {
    filename: 'IMG_0001.jpg',
    bytes: DEFAULT_BYTES,
    width: 4000,
    height: 3000,
    createdMs: CREATED_MS,
    modifiedMs: MODIFIED_MS,
    albums: [],
    mediaType: 'image',
    isFavorite: false,
    isScreenshot: false,
    isTrashed: false,
    /** @type {Buffer | null} Null when the system cannot decode the file. */
    thumbnailJpeg: null,
    ...fields,
  };
}
