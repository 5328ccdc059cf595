import { buildThumbnail } from './thumbnails';

const DEFAULT_TIME = '2026-03-03T12:00:00.000Z';

/** @returns {import('@/domain/model').PhotoAsset} */
export function buildAsset(id, fields = {}) {
  return {
    id,
    uri: `fake://${id}`,
    filename: `${id}.jpg`,
    sizeBytes: 1000,
    width: 4000,
    height: 3000,
    createdAt: DEFAULT_TIME,
    modifiedAt: DEFAULT_TIME,
    folder: 'Camera',
    mimeType: 'image/jpeg',
    isFavorite: false,
    isLivePhoto: false,
    isScreenshot: false,
    ...fields,
  };
}

/** Returns `sizeBytes` bytes that start with the ASCII text `content`. */
export function buildBytes(content, sizeBytes = 1000) {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(
    [...content].slice(0, sizeBytes).map(character => character.charCodeAt(0)),
  );
  return bytes;
}

/**
 * Files with equal `content` and size are byte-identical. The default content
 * is the id.
 *
 * @returns {import('./FakeMediaLibrary').FakeFile}
 */
export function buildFile(
  id,
  { content = id, thumbnail, path, readErrorCode, ...assetFields } = {},
) {
  const asset = buildAsset(id, assetFields);
  const bytes = buildBytes(content, asset.sizeBytes ?? 0);
  return { asset, bytes, thumbnail, path, readErrorCode };
}

/** Builds byte-identical files `<name>1`, `<name>2`, …; the first is the best. */
export function buildCopies(name, copyCount, fields = {}) {
  return Array.from({ length: copyCount }, (_, index) =>
    buildFile(`${name}${index + 1}`, {
      content: name,
      createdAt: new Date(
        Date.parse(DEFAULT_TIME) + index * 60_000,
      ).toISOString(),
      ...fields,
    }),
  );
}

/**
 * Returns `buildFile` fields for one version of a picture. The versions of one
 * `seed` are similar, and the widest is the best.
 */
export function buildPictureFields(seed, width) {
  return {
    thumbnail: buildThumbnail(seed),
    width,
    height: width,
    sizeBytes: width,
  };
}

let nextIdNumber = 1;

/** A deterministic `createId` service. */
export function createSequentialId() {
  return `id-${nextIdNumber++}`;
}
