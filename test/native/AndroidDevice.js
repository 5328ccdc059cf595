import { AndroidImagePipeline } from './AndroidImagePipeline';
import { createNativeError } from './createNativeError';
import { SimulatedDevice } from './SimulatedDevice';

/** CameraRollModule.java reads a null numeric column as 0. */
function buildEdge(photo, include) {
  const getIncluded = (name, value) => (include.includes(name) ? value : null);
  return {
    node: {
      id: String(photo.number),
      type: 'image/jpeg',
      subTypes: [],
      group_name: getIncluded('albums', [photo.albums[0] ?? null]) ?? [],
      timestamp: (photo.createdMs ?? 0) / 1000,
      modificationTimestamp: Math.floor((photo.modifiedMs ?? 0) / 1000),
      image: {
        uri: photo.id,
        filename: getIncluded('filename', photo.filename),
        fileSize: getIncluded(
          'fileSize',
          photo.rowSizeBytes ?? photo.bytes.length,
        ),
        width: getIncluded('imageSize', photo.width),
        height: getIncluded('imageSize', photo.height),
      },
    },
  };
}

/**
 * MediaStore behind the Android code of the libraries.
 *
 * Additional photo fields: `path`, `isPathBlocked`, `hasNoFile`, and
 * `rowSizeBytes` and `fileModifiedMs` for a row that differs from its file.
 */
export class AndroidDevice extends SimulatedDevice {
  images = new AndroidImagePipeline(this);

  formatId(number) {
    return `content://media/external/images/media/${number}`;
  }

  getPath({ path, number, filename }) {
    return path ?? `/storage/emulated/0/DCIM/${number}/${filename}`;
  }

  getPhotos({ first, after, assetType, include }) {
    const offset = Number(after ?? 0);
    const rows = this.getVisiblePhotos()
      .filter(photo => assetType !== 'Photos' || photo.mediaType === 'image')
      .reverse()
      .slice(offset, offset + first + 1);
    // A skipped row pulls the look-ahead row into this page and the next.
    const edges = rows
      .filter(photo => photo.width > 0 || !photo.hasNoFile)
      .slice(0, first)
      .map(photo => buildEdge(photo, include));
    const pageInfo =
      rows.length > first
        ? { has_next_page: true, end_cursor: String(offset + first) }
        : { has_next_page: false };
    return { edges, page_info: pageInfo };
  }

  /** Unlike a collection query, a lookup by URI finds a trashed row. */
  openFile(uri) {
    const photo = this.findGrantedPhoto(uri);
    if (!photo || photo.hasNoFile) {
      throw createNativeError('ENOENT');
    }
    return photo;
  }

  stat(uri) {
    const photo = this.openFile(uri);
    return {
      originalFilepath: this.getPath(photo),
      size: photo.bytes.length,
      mtime: new Date(photo.fileModifiedMs ?? photo.modifiedMs),
    };
  }

  read(uri, length, position) {
    const { bytes } = this.openFile(uri);
    if (position >= bytes.length) {
      throw createNativeError('RNFS', 'InputStream.read returned -1');
    }
    return bytes.subarray(position, position + length);
  }

  deleteAssets(uris) {
    if (uris.length > 2000 || !uris.every(uri => this.photosById.has(uri))) {
      throw createNativeError('ERR_UNEXPECTED', 'IllegalArgumentException');
    }
    this.deletionDialogCount += 1;
    if (this.deletionResponse === 'declined') {
      throw createNativeError('ERR_PERMISSIONS');
    }
    if (this.deletionResponse === 'failed') {
      throw createNativeError('ERR_UNEXPECTED');
    }
    uris.forEach(uri => this.removePhoto(uri));
  }
}
