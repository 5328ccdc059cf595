import { createNativeError } from './createNativeError';

/** expo-image's Glide loader and expo-image-manipulator on Android. */
export class AndroidImagePipeline {
  /** Both caches are keyed by URI alone. */
  memoryCache = new Map();
  diskCache = new Map();
  savedPaths = new Set();
  unreleasedObjects = new Set();
  isDiskFull = false;

  constructor(device) {
    this.device = device;
  }

  createSharedObject(members) {
    const sharedObject = {
      ...members,
      release: () => this.unreleasedObjects.delete(sharedObject),
    };
    this.unreleasedObjects.add(sharedObject);
    return sharedObject;
  }

  async loadAsync({ uri }) {
    const photo = this.memoryCache.get(uri) ??
      this.diskCache.get(uri) ?? { ...this.device.findGrantedPhoto(uri) };
    if (!photo.thumbnailJpeg) {
      throw createNativeError('ERR_IMAGE_LOAD_FAILED');
    }
    this.memoryCache.set(uri, photo);
    this.diskCache.set(uri, photo);
    return this.createSharedObject({ photo });
  }

  manipulate({ photo }) {
    if (photo.isAnimated) {
      throw createNativeError(
        'ERR_ILLEGAL_ARGUMENT',
        'The drawable is not a bitmap',
      );
    }
    const context = this.createSharedObject({
      resize: () => context,
      renderAsync: async () =>
        this.createSharedObject({
          saveAsync: options => this.saveImage(photo, options),
        }),
    });
    return context;
  }

  async saveImage(photo, { base64 }) {
    if (this.isDiskFull) {
      throw createNativeError('ERR_UNEXPECTED', 'ENOSPC');
    }
    const path = `/cache/ImageManipulator/${photo.number}.jpg`;
    this.savedPaths.add(path);
    return {
      uri: `file://${path}`,
      base64: base64 ? photo.thumbnailJpeg.toString('base64') : null,
    };
  }

  async unlink(path) {
    if (!this.savedPaths.delete(path)) {
      throw createNativeError('RNFS', 'File does not exist');
    }
  }
}
