import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { MediaLibraryError } from '@/domain/MediaLibraryError';

/**
 * @typedef {object} FakeFile
 * @property {import('@/domain/model').PhotoAsset} asset
 * @property {Uint8Array} bytes
 * @property {import('@/services/interfaces').Thumbnail} [thumbnail]
 * @property {string} [path]
 * @property {string} [readErrorCode] Fails `hashAsset` and `readBytes`.
 */

/** A `MediaLibrary` that serves in-memory files. */
export class FakeMediaLibrary {
  /** The assets that are visible under partial access. */
  grantedIds = new Set();
  /** The assets that survive a confirmed deletion. */
  undeletableIds = new Set();

  /** Replace these two to act as the user in a system dialog. */
  respondToPermissionRequest = async () => 'full';
  respondToDeletionRequest = async () => 'confirmed';

  bytesRead = 0;
  thumbnailReadCount = 0;
  permissionRequestCount = 0;
  settingsOpenCount = 0;
  /** @type {string[][]} The asset ids of each `deleteAssets` call. */
  deletionRequests = [];

  /** @param {{ files?: FakeFile[], permissionStatus?: string, deletionPolicy?: object }} [options] */
  constructor({
    files = [],
    permissionStatus = 'full',
    deletionPolicy = { maxBatchSize: 2000, supportsTrash: false },
  } = {}) {
    this.files = new Map(files.map(file => [file.asset.id, file]));
    this.permissionStatus = permissionStatus;
    this.deletionPolicy = deletionPolicy;
  }

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    this.permissionStatus = await this.respondToPermissionRequest();
    return this.permissionStatus;
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1;
  }

  async listAssets({ onProgress }) {
    const assets = [];
    for (const { asset } of this.files.values()) {
      if (this.isGranted(asset.id)) assets.push(asset);
    }
    onProgress(assets.length);
    return assets;
  }

  async statAssets(assets) {
    const stats = new Map();
    for (const { id } of assets) {
      if (this.isVisible(id)) {
        const { asset, path } = this.files.get(id);
        const { modifiedAt, isFavorite, sizeBytes } = asset;
        stats.set(id, { modifiedAt, isFavorite, sizeBytes, path });
      }
    }
    return stats;
  }

  async hashAsset(asset) {
    const bytes = this.getReadableBytes(asset.id);
    this.bytesRead += bytes.length;
    return this.computeSha256(bytes);
  }

  async readBytes(asset, offset, length) {
    const bytes = this.getReadableBytes(asset.id).slice(
      offset,
      offset + length,
    );
    this.bytesRead += bytes.length;
    return bytes;
  }

  async readThumbnail(asset) {
    const { thumbnail } = this.getVisibleFile(asset.id);
    this.thumbnailReadCount += 1;
    if (!thumbnail) {
      throw new MediaLibraryError(
        'undecodable',
        `readThumbnail: asset ${asset.id} has no pixels`,
      );
    }
    return thumbnail;
  }

  async clearThumbnailCache() {}

  async deleteAssets(assets) {
    const ids = assets.map(asset => asset.id);
    const { maxBatchSize } = this.deletionPolicy;
    if (ids.length > maxBatchSize) {
      throw new MediaLibraryError(
        'unreadable',
        `deleteAssets: ${ids.length} assets exceed maxBatchSize ${maxBatchSize}`,
      );
    }
    this.deletionRequests.push(ids);
    const response = await this.respondToDeletionRequest(assets);
    if (response === 'confirmed') {
      ids
        .filter(id => !this.undeletableIds.has(id))
        .forEach(id => this.removeFile(id));
    }
    return response;
  }

  /** Adds a file, as another app would. */
  addFile(file) {
    this.files.set(file.asset.id, file);
  }

  /** Deletes a file, as another app would. */
  removeFile(id) {
    this.files.delete(id);
  }

  /** Changes asset fields, as another app would. */
  updateAsset(id, fields) {
    const file = this.files.get(id);
    this.addFile({ ...file, asset: { ...file.asset, ...fields } });
  }

  /** Replaces a file's content and advances its modified time. */
  writeFile(id, bytes) {
    const file = this.files.get(id);
    const modifiedMs = Date.parse(file.asset.modifiedAt) + 1000;
    this.addFile({ ...file, bytes });
    this.updateAsset(id, {
      sizeBytes: bytes.length,
      modifiedAt: new Date(modifiedMs).toISOString(),
    });
  }

  /** Subclasses override this with their runtime's native SHA-256. */
  computeSha256(bytes) {
    return bytesToHex(sha256(bytes));
  }

  isGranted(id) {
    return (
      this.permissionStatus === 'full' ||
      (this.permissionStatus === 'partial' && this.grantedIds.has(id))
    );
  }

  isVisible(id) {
    return this.files.has(id) && this.isGranted(id);
  }

  getVisibleFile(id) {
    if (!this.isVisible(id)) {
      throw new MediaLibraryError(
        'notFound',
        `Asset ${id} is missing or not visible`,
      );
    }
    return this.files.get(id);
  }

  getReadableBytes(id) {
    const { bytes, readErrorCode } = this.getVisibleFile(id);
    if (readErrorCode) {
      throw new MediaLibraryError(
        readErrorCode,
        `Reading asset ${id} failed with ${readErrorCode}`,
      );
    }
    return bytes;
  }
}
