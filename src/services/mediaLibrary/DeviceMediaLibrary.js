import { hash, read } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Linking } from 'react-native';
import { isPermissionGranted } from '@/domain/permission';
import { decodeThumbnail } from './decodeThumbnail';
import { callNative } from './nativeErrors';
import { getPhotoPermission, requestPhotoPermission } from './photoPermission';

// On Android, react-native-fs clamps a larger offset and reads the wrong bytes.
const MAX_READ_OFFSET = 2 ** 31 - 1;

/**
 * The part of `MediaLibrary` that Android and iOS share. A subclass adds
 * `deletionPolicy`, `clearThumbnailCache` and these methods, which may reject
 * with native errors:
 *
 * - `fetchAssets({ signal, onProgress, hasFullAccess })`, for `listAssets`
 * - `fetchStats(assets)`, for `statAssets`
 * - `resolveFile(asset)`, which resolves `{ path, readUri, sizeBytes }`
 * - `renderThumbnail(asset)`, which resolves a JPEG in base64
 * - `requestDeletion(assets)`, which shows the system dialog
 * - `isDeclineError(error)`, for a rejection of `requestDeletion`
 *
 * @abstract
 */
export class DeviceMediaLibrary {
  getPermissionStatus() {
    return callNative('getPermissionStatus', getPhotoPermission);
  }

  requestPermission() {
    return callNative('requestPermission', requestPhotoPermission);
  }

  openSystemSettings() {
    return callNative('openSystemSettings', () => Linking.openSettings());
  }

  async listAssets({ signal, onProgress }) {
    const status = await this.getPermissionStatus();
    // On iOS, any query shows the permission dialog while it is undetermined.
    if (!isPermissionGranted(status)) {
      return [];
    }
    return callNative('listAssets', () =>
      this.fetchAssets({
        signal,
        onProgress,
        hasFullAccess: status === 'full',
      }),
    );
  }

  async statAssets(assets) {
    if (!isPermissionGranted(await this.getPermissionStatus())) {
      return new Map();
    }
    return callNative(`statAssets of ${assets.length} assets`, () =>
      this.fetchStats(assets),
    );
  }

  hashAsset(asset) {
    return callNative(`hashAsset of ${asset.id}`, async () => {
      const { path } = await this.resolveFile(asset);
      return hash(path, 'sha256');
    });
  }

  readBytes(asset, offset, length) {
    return callNative(`readBytes of ${asset.id}`, async () => {
      const { readUri, sizeBytes } = await this.resolveFile(asset);
      // Past the end of the file, Android rejects. For a length of 0, iOS
      // returns the rest of the file.
      const expectedLength = Math.min(length, sizeBytes - offset);
      if (expectedLength <= 0) {
        return new Uint8Array(0);
      }
      if (offset > MAX_READ_OFFSET) {
        throw new RangeError(`offset ${offset} exceeds ${MAX_READ_OFFSET}`);
      }
      const bytes = toByteArray(
        await read(readUri, expectedLength, offset, 'base64'),
      );
      // The caller would take a short read for the end of the file.
      if (bytes.length !== expectedLength) {
        throw new Error(
          `read ${bytes.length} of ${expectedLength} bytes at offset ${offset}`,
        );
      }
      return bytes;
    });
  }

  async readThumbnail(asset) {
    const description = `readThumbnail of ${asset.id}`;
    const jpegBase64 = await callNative(description, () =>
      this.renderThumbnail(asset),
    );
    return callNative(
      description,
      () => decodeThumbnail(jpegBase64),
      'undecodable',
    );
  }

  deleteAssets(assets) {
    return callNative(`deleteAssets of ${assets.length} assets`, async () => {
      const { maxBatchSize } = this.deletionPolicy;
      if (assets.length > maxBatchSize) {
        throw new RangeError(`the count exceeds maxBatchSize ${maxBatchSize}`);
      }
      try {
        await this.requestDeletion(assets);
        return 'confirmed';
      } catch (error) {
        if (this.isDeclineError(error)) {
          return 'declined';
        }
        throw error;
      }
    });
  }
}
