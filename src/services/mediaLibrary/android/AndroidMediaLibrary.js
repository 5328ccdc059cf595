import { Image } from 'expo-image';
import { Asset } from 'expo-media-library';
import { DeviceMediaLibrary } from '../DeviceMediaLibrary';
import { callNative } from '../nativeErrors';
import { isNewerThanRow, statAndroidAssets, statListedFile } from './files';
import { listAndroidAssets } from './listAndroidAssets';
import { renderAndroidThumbnail } from './renderAndroidThumbnail';

// MediaStore rejects a request with more than 2,000 URIs.
const MAX_DELETE_BATCH_SIZE = 2000;

/** The `MediaLibrary` of MediaStore. An asset's id is its content URI. */
export class AndroidMediaLibrary extends DeviceMediaLibrary {
  deletionPolicy = {
    maxBatchSize: MAX_DELETE_BATCH_SIZE,
    supportsTrash: false,
  };

  clearThumbnailCache() {
    return callNative('clearThumbnailCache', async () => {
      await Image.clearMemoryCache();
      await Image.clearDiskCache();
    });
  }

  fetchAssets(options) {
    return listAndroidAssets(options);
  }

  fetchStats(assets) {
    return statAndroidAssets(assets);
  }

  async resolveFile(asset) {
    const { path, sizeBytes } = await statListedFile(asset);
    // The content URI stays readable where direct path access is refused.
    return { path, sizeBytes, readUri: asset.uri };
  }

  async renderThumbnail(asset) {
    const file = await statListedFile(asset);
    // statAssets reports such a file as changed, which would block its similar
    // group. In an identical group, the checksum resolves the difference.
    if (isNewerThanRow(file, asset.modifiedAt)) {
      throw new Error(
        `modifiedAt is ${file.modifiedAt} on disk and ${asset.modifiedAt} in MediaStore`,
      );
    }
    return renderAndroidThumbnail(asset.uri);
  }

  requestDeletion(assets) {
    return Asset.delete(assets.map(asset => new Asset(asset.uri)));
  }

  isDeclineError(error) {
    // ERR_PERMISSION, in the singular, is a failure.
    return error.code === 'ERR_PERMISSIONS';
  }
}
