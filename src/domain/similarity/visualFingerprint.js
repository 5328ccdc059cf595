import { fromByteArray } from 'base64-js';
import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { computeDHash } from './dHash';
import { hasDocumentPixels } from './documentPixels';
import { computeLumaGrid } from './lumaGrid';
import { LumaImage } from './LumaImage';

const DHASH_PATTERN = /^[0-9a-f]{16}$/;
// Base64 of 256 bytes.
const LUMA_GRID_PATTERN = /^[A-Za-z0-9+/]{342}==$/;

/**
 * The fields of a `FileFingerprint` that come from the thumbnail.
 *
 * @typedef {object} VisualFingerprint
 * @property {string} dHash
 * @property {string} lumaGrid
 * @property {boolean} hasDocumentPixels
 */

/**
 * @param {import('@/services/interfaces').Thumbnail} thumbnail
 * @returns {VisualFingerprint}
 * @throws {MediaLibraryError} `undecodable` when pixels are missing, because
 *   they would otherwise be hashed as a blank picture.
 */
export function computeVisualFingerprint(thumbnail) {
  const { width, height, data } = thumbnail;
  if (data.length === 0 || data.length !== width * height * 4) {
    throw new MediaLibraryError(
      'undecodable',
      `Thumbnail of ${width}×${height} RGBA pixels has ${data.length} bytes`,
    );
  }
  const lumaImage = new LumaImage(thumbnail);
  const lumaCells = computeLumaGrid(lumaImage);
  return {
    dHash: computeDHash(lumaImage),
    lumaGrid: fromByteArray(lumaCells),
    hasDocumentPixels: hasDocumentPixels(thumbnail, lumaCells),
  };
}

function matchesPattern(value, pattern) {
  return typeof value === 'string' && pattern.test(value);
}

/** @param {import('@/domain/model').FileFingerprint | null} fingerprint */
export function hasVisualFingerprint(fingerprint) {
  return (
    typeof fingerprint?.hasDocumentPixels === 'boolean' &&
    matchesPattern(fingerprint.dHash, DHASH_PATTERN) &&
    matchesPattern(fingerprint.lumaGrid, LUMA_GRID_PATTERN)
  );
}
