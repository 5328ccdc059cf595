import { buildAsset } from '../../test/builders';

const THUMBNAIL_WIDTH = 72;
const THUMBNAIL_HEIGHT = 64;

async function decodeImage(blob) {
  const bitmap = await createImageBitmap(blob);
  const context = new OffscreenCanvas(
    THUMBNAIL_WIDTH,
    THUMBNAIL_HEIGHT,
  ).getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT);
  const { width, height } = bitmap;
  bitmap.close();
  return {
    width,
    height,
    thumbnail: context.getImageData(0, 0, THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT),
  };
}

/**
 * A file that the browser cannot decode, such as HEIC, has no thumbnail.
 *
 * @returns {Promise<import('../../test/FakeMediaLibrary').FakeFile>}
 */
export async function createImageFile(id, blob, assetFields) {
  const { width, height, thumbnail } = await decodeImage(blob).catch(() => ({
    width: 0,
    height: 0,
  }));
  const asset = buildAsset(id, {
    width,
    height,
    sizeBytes: blob.size,
    mimeType: blob.type,
    modifiedAt: assetFields.createdAt,
    ...assetFields,
  });
  return { asset, thumbnail, bytes: new Uint8Array(await blob.arrayBuffer()) };
}
