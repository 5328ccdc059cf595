import { createNativeError } from './createNativeError';
import {
  buildAlbumPage,
  buildCameraRollPage,
  getLocalIdentifier,
} from './iosPhotoPages';
import { SimulatedDevice } from './SimulatedDevice';

const PHOTOS_ERROR_NUMBERS = { declined: 3072, failed: 3300 };

/**
 * PhotoKit behind the patched iOS code of the libraries. `bytes` is the current
 * rendition.
 *
 * Additional photo fields: `originalSizeBytes`, `originalFilename`,
 * `isLivePhoto` and `isCloudOnly`.
 */
export class IosDevice extends SimulatedDevice {
  /** The asset id of every size lookup. */
  sizeLookupIds = [];

  formatId(number) {
    return `ph://ASSET-${number}/L0/001`;
  }

  getPath({ number, filename }) {
    return `/var/mobile/Media/DCIM/${number}/${filename}`;
  }

  getVisiblePhotos() {
    if (this.permissionStatus === 'undetermined') {
      this.permissionRequestCount += 1;
    }
    return super.getVisiblePhotos();
  }

  getPhotos(parameters) {
    const page = buildCameraRollPage(this.getVisiblePhotos(), parameters);
    page.edges.forEach(({ node }) => this.sizeLookupIds.push(node.image.uri));
    return page;
  }

  getAlbumsAsync() {
    if (this.permissionStatus !== 'full') {
      throw createNativeError('E_NO_PERMISSIONS');
    }
    const titles = this.getVisiblePhotos().flatMap(photo => photo.albums);
    return [...new Set(titles)].map(title => ({ id: title, title }));
  }

  getAssetsAsync(options) {
    return buildAlbumPage(this.getVisiblePhotos(), options);
  }

  requirePhoto(id, errorCode = 'ERR_ASSET_NOT_FOUND') {
    const photo = this.findGrantedPhoto(id);
    if (!photo || photo.isTrashed) {
      throw createNativeError(errorCode);
    }
    return photo;
  }

  getUri(id) {
    const photo = this.requirePhoto(id);
    if (photo.isCloudOnly) {
      throw createNativeError('ERR_FAILED_TO_EXTRACT_URI');
    }
    const segments = this.getPath(photo).split('/').map(encodeURIComponent);
    return `file://${segments.join('/')}#YnBsaXN0MDA`;
  }

  getIsInCloud(id) {
    return this.requirePhoto(id).isCloudOnly === true;
  }

  getPhotoThumbnail(id, { allowNetworkAccess }) {
    const photo = this.requirePhoto(id, 'No asset found');
    if (!photo.thumbnailJpeg || (photo.isCloudOnly && !allowNetworkAccess)) {
      throw createNativeError('Error while getting thumbnail image');
    }
    return { thumbnailBase64: photo.thumbnailJpeg.toString('base64') };
  }

  stat(path) {
    return {
      originalFilepath: 'NOT_SUPPORTED_ON_IOS',
      size: this.getBytesAtPath(path).length,
    };
  }

  read(path, length, position) {
    const end = length > 0 ? position + length : undefined;
    return this.getBytesAtPath(path).subarray(position, end);
  }

  deleteAssetsAsync(localIdentifiers) {
    this.deletionDialogCount += 1;
    if (this.deletionResponse !== 'confirmed') {
      throw createNativeError(
        'ERR_REMOVE_ASSETS',
        `Couldn't remove assets: The operation couldn’t be completed. (PHPhotosErrorDomain error ${PHOTOS_ERROR_NUMBERS[this.deletionResponse]}.)`,
      );
    }
    this.getVisiblePhotos()
      .filter(photo => localIdentifiers.includes(getLocalIdentifier(photo)))
      .forEach(({ id }) => this.updatePhoto(id, { isTrashed: true }));
    return true;
  }
}
