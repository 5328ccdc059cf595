import { decode } from 'jpeg-js';
import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { buildAsset, createSequentialId } from '../builders';
import { FakeMediaLibrary } from '../FakeMediaLibrary';
import { buildPhoto } from '../native/buildPhoto';
import { setUpAndroid, setUpIos } from '../native/setUpDevices';

function buildFakeFile(id, photo) {
  const {
    filename,
    bytes,
    width,
    height,
    isFavorite,
    isScreenshot,
    thumbnailJpeg,
  } = photo;
  return {
    bytes,
    thumbnail: thumbnailJpeg && decode(thumbnailJpeg, { useTArray: true }),
    asset: buildAsset(id, {
      filename,
      width,
      height,
      isFavorite,
      isScreenshot,
      sizeBytes: bytes.length,
      createdAt: new Date(photo.createdMs).toISOString(),
      modifiedAt: new Date(photo.modifiedMs).toISOString(),
      folder: photo.albums[0] ?? '',
    }),
  };
}

/** Gives the fake the controls of a `SimulatedDevice`. */
class ControlledFakeLibrary extends FakeMediaLibrary {
  photosById = new Map();
  permissionResponse = 'full';
  deletionResponse = 'confirmed';

  respondToPermissionRequest = async () => this.permissionResponse;

  respondToDeletionRequest = async () => {
    if (this.deletionResponse === 'failed') {
      throw new MediaLibraryError('unreadable', 'deletionResponse is failed');
    }
    return this.deletionResponse;
  };

  get deletionDialogCount() {
    return this.deletionRequests.length;
  }

  addPhoto(fields) {
    const id = createSequentialId();
    this.updatePhoto(id, buildPhoto(fields));
    return id;
  }

  updatePhoto(id, fields) {
    this.photosById.set(id, { ...this.photosById.get(id), ...fields });
    this.addFile(buildFakeFile(id, this.photosById.get(id)));
  }

  removePhoto(id) {
    this.removeFile(id);
  }

  setPermission(status, grantedIds = []) {
    this.permissionStatus = status;
    this.grantedIds = new Set(grantedIds);
  }
}

function setUpFake() {
  const library = new ControlledFakeLibrary();
  return { device: library, library };
}

export const ADAPTERS = [
  ['AndroidMediaLibrary', setUpAndroid],
  ['IosMediaLibrary', setUpIos],
];

/** Rows for `describe.each`. A setup returns `{ device, library }`. */
export const IMPLEMENTATIONS = [['FakeMediaLibrary', setUpFake], ...ADAPTERS];
