import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { buf as computeCrc32 } from 'crc-32';
import { MediaLibraryError } from '@/domain/MediaLibraryError';

// A native hash reports no progress and cannot be cancelled.
const MAX_NATIVE_HASH_BYTES = 200_000_000;
export const CHUNK_BYTES = 4 * 1024 * 1024;
// Hermes hashes about 2.4 MB/s, so one slice takes about 14 ms.
const SLICE_BYTES = 32 * 1024;
const SAMPLE_BYTES = 4096;

async function hashInChunks(asset, { mediaLibrary, scheduler, onBytesHashed }) {
  const hash = sha256.create();
  let offset = 0;
  let chunk;
  do {
    chunk = await mediaLibrary.readBytes(asset, offset, CHUNK_BYTES);
    for (let start = 0; start < chunk.length; start += SLICE_BYTES) {
      const slice = chunk.subarray(start, start + SLICE_BYTES);
      hash.update(slice);
      onBytesHashed?.(slice.length);
      await scheduler.checkpoint();
    }
    offset += chunk.length;
  } while (chunk.length === CHUNK_BYTES);

  // Two different files that are both read short could share a digest.
  if (offset !== asset.sizeBytes) {
    throw new MediaLibraryError(
      'unreadable',
      `hashInChunks: read ${offset} bytes, expected sizeBytes ${asset.sizeBytes} of asset ${asset.id}`,
    );
  }
  return bytesToHex(hash.digest());
}

async function computeSha256(asset, context) {
  if (asset.sizeBytes > MAX_NATIVE_HASH_BYTES) {
    return hashInChunks(asset, context);
  }
  try {
    const digest = await context.mediaLibrary.hashAsset(asset);
    context.onBytesHashed?.(asset.sizeBytes);
    return digest;
  } catch (error) {
    if (error.code !== 'unreadable') throw error;
    return hashInChunks(asset, context);
  }
}

// A sample only rules files out, so a CRC collision costs one extra checksum.
// SHA-256 in JavaScript would take most of a scan's JavaScript time.
async function computeSampleHash(asset, { mediaLibrary }) {
  const offset = Math.floor(asset.sizeBytes / 2);
  const sample = await mediaLibrary.readBytes(asset, offset, SAMPLE_BYTES);
  return String(computeCrc32(sample));
}

const DIGEST_FUNCTIONS = {
  sha256: computeSha256,
  sampleHash: computeSampleHash,
};

/**
 * `sha256` covers the whole file, and `sampleHash` 4 KB from its middle.
 *
 * @typedef {keyof typeof DIGEST_FUNCTIONS} DigestName
 */

/**
 * @param {import('@/domain/model').PhotoAsset} asset
 * @param {DigestName} digestName
 * @returns {string | null} Null when the cache has no current digest.
 */
export function getCachedDigest(asset, digestName, { fingerprints }) {
  return fingerprints.get(asset)?.[digestName] ?? null;
}

/**
 * Reads the file, and caches and returns its digest.
 *
 * @param {import('@/domain/model').PhotoAsset} asset
 * @param {DigestName} digestName
 * @param {{ mediaLibrary, fingerprints, scheduler, onBytesHashed? }} context
 */
export async function computeDigest(asset, digestName, context) {
  const digest = await DIGEST_FUNCTIONS[digestName](asset, context);
  context.fingerprints.update(asset, { [digestName]: digest });
  return digest;
}
