import { createHash } from 'node:crypto';
import { buildPhoto } from './buildPhoto';
import { createNativeError } from './createNativeError';

const PERMISSION_RESPONSES = {
  undetermined: { status: 'undetermined', accessPrivileges: 'none' },
  denied: { status: 'denied', accessPrivileges: 'none' },
  partial: { status: 'granted', accessPrivileges: 'limited' },
  full: { status: 'granted', accessPrivileges: 'all' },
};

const PHOTO_KEYS_BY_FIELD = {
  creationTime: 'createdMs',
  modificationTime: 'modifiedMs',
  mediaType: 'mediaType',
  isFavorite: 'isFavorite',
};

/** Sorts in ascending order with nulls first, as SQLite does. */
export function sortPhotos(photos, key) {
  const getValue = photo => photo[key] ?? Number.MIN_SAFE_INTEGER;
  return photos.sort((a, b) => getValue(a) - getValue(b));
}

/**
 * The native behavior that both platforms share. `libraryMocks.js` routes each
 * library call to the method of the same name on the newest device.
 *
 * @abstract
 */
export class SimulatedDevice {
  /** @type {SimulatedDevice} */
  static current;

  photosById = new Map();
  nextPhotoNumber = 1;
  permissionStatus = 'full';
  grantedIds = new Set();

  permissionResponse = 'full';
  /** @type {'confirmed' | 'declined' | 'failed'} */
  deletionResponse = 'confirmed';

  nativeCallCount = 0;
  permissionRequestCount = 0;
  settingsOpenCount = 0;
  deletionDialogCount = 0;

  constructor() {
    SimulatedDevice.current = this;
  }

  /** @returns {string} The asset id. */
  addPhoto(fields) {
    const number = this.nextPhotoNumber++;
    const id = this.formatId(number);
    this.photosById.set(id, buildPhoto({ id, number, ...fields }));
    return id;
  }

  addPhotos(photoCount, getFields = () => ({})) {
    return Array.from({ length: photoCount }, (_, index) =>
      this.addPhoto(getFields(index)),
    );
  }

  updatePhoto(id, fields) {
    Object.assign(this.photosById.get(id), fields);
  }

  removePhoto(id) {
    this.photosById.delete(id);
  }

  setPermission(status, grantedIds = []) {
    this.permissionStatus = status;
    this.grantedIds = new Set(grantedIds);
  }

  isGranted({ id }) {
    return this.permissionStatus === 'full' || this.grantedIds.has(id);
  }

  findGrantedPhoto(id) {
    const photo = this.photosById.get(id);
    return photo && this.isGranted(photo) ? photo : undefined;
  }

  /** What a query of the whole collection returns. */
  getVisiblePhotos() {
    return [...this.photosById.values()].filter(
      photo => this.isGranted(photo) && !photo.isTrashed,
    );
  }

  getPermissionsAsync(isWriteOnly, granularPermissions) {
    if (isWriteOnly || String(granularPermissions) !== 'photo') {
      throw createNativeError(
        'ERR_PERMISSION',
        'The permission is not declared',
      );
    }
    return PERMISSION_RESPONSES[this.permissionStatus];
  }

  requestPermissionsAsync(isWriteOnly, granularPermissions) {
    this.permissionRequestCount += 1;
    this.setPermission(this.permissionResponse);
    return this.getPermissionsAsync(isWriteOnly, granularPermissions);
  }

  openSettings() {
    this.settingsOpenCount += 1;
  }

  exeForMetadata({ conditions, sortField, rowLimit }) {
    const photos = this.getVisiblePhotos().filter(photo =>
      conditions.every(({ field, matches }) =>
        matches(photo[PHOTO_KEYS_BY_FIELD[field]]),
      ),
    );
    return sortPhotos(photos, PHOTO_KEYS_BY_FIELD[sortField])
      .slice(0, rowLimit)
      .map(photo => ({
        id: photo.id,
        filename: photo.filename,
        mediaType: photo.mediaType,
        width: photo.width,
        height: photo.height,
        creationTime: photo.createdMs && Math.round(photo.createdMs),
        modificationTime: photo.modifiedMs && Math.round(photo.modifiedMs),
        isFavorite: photo.isFavorite,
      }));
  }

  getBytesAtPath(path) {
    const photo = this.getVisiblePhotos().find(
      candidate => this.getPath(candidate) === path,
    );
    if (!photo || photo.isPathBlocked) {
      throw createNativeError('ENOENT');
    }
    return photo.bytes;
  }

  hash(path, algorithm) {
    return createHash(algorithm)
      .update(this.getBytesAtPath(path))
      .digest('hex');
  }
}
