/** Access to the content of an asset, without downloading it from iCloud. */
import { stat } from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Asset } from 'expo-media-library';
import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { THUMBNAIL_JPEG_QUALITY, THUMBNAIL_SIZE } from '../decodeThumbnail';
import { runAndRelease } from '../sharedObjects';
import { isCompressedMimeType } from './mimeTypes';

/** Both libraries fail alike for an iCloud-only photo and for a corrupt one. */
async function diagnoseError(asset, error, defaultCode) {
  const code = await runAndRelease(new Asset(asset.uri), async nativeAsset => {
    try {
      return (await nativeAsset.getIsInCloud()) ? 'cloudOnly' : defaultCode;
    } catch (lookupError) {
      return lookupError.code === 'ERR_ASSET_NOT_FOUND'
        ? 'notFound'
        : 'unreadable';
    }
  });
  return new MediaLibraryError(
    code,
    `Loading asset ${asset.id} failed: ${error.message}`,
    { cause: error },
  );
}

async function getFilePath(asset) {
  try {
    // An Asset caches its PHAsset, and the URL grants temporary access only,
    // so neither is reused.
    const url = await runAndRelease(new Asset(asset.uri), nativeAsset =>
      nativeAsset.getUri(),
    );
    const [encodedPath] = url.replace('file://', '').split('#');
    return decodeURIComponent(encodedPath);
  } catch (error) {
    throw await diagnoseError(asset, error, 'unreadable');
  }
}

/**
 * Resolves the file of the current rendition. For an edited photo, that is not
 * the original whose size was listed, so two edited photos match when their
 * originals have one size and their renditions one checksum. Unrelated
 * uncompressed originals often have one size, so those are rejected.
 */
export async function resolveIosFile(asset) {
  const path = await getFilePath(asset);
  const { size: sizeBytes } = await stat(path);
  if (sizeBytes === 0) {
    throw new Error(
      `sizeBytes is 0 on disk but was listed as ${asset.sizeBytes}`,
    );
  }
  if (sizeBytes !== asset.sizeBytes && !isCompressedMimeType(asset.mimeType)) {
    throw new Error(
      `only a rendition of the ${asset.mimeType} original is available`,
    );
  }
  return { path, sizeBytes, readUri: path };
}

/** @returns {Promise<string>} A JPEG in base64. */
export async function renderIosThumbnail(asset) {
  try {
    const { thumbnailBase64 } = await CameraRoll.getPhotoThumbnail(asset.uri, {
      allowNetworkAccess: false,
      targetSize: THUMBNAIL_SIZE,
      quality: THUMBNAIL_JPEG_QUALITY,
    });
    return thumbnailBase64;
  } catch (error) {
    throw await diagnoseError(asset, error, 'undecodable');
  }
}
