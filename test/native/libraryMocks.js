/** The JavaScript API of each native library, backed by the newest device. */
import { SimulatedDevice } from './SimulatedDevice';

async function callDevice(methodName, ...parameters) {
  SimulatedDevice.current.nativeCallCount += 1;
  return SimulatedDevice.current[methodName](...parameters);
}

export function forwardToDevice(...methodNames) {
  return Object.fromEntries(
    methodNames.map(name => [
      name,
      (...parameters) => callDevice(name, ...parameters),
    ]),
  );
}

function getImagePipeline() {
  return SimulatedDevice.current.images;
}

/** react-native-fs strips the scheme but does not percent-decode. */
function stripFileScheme(path) {
  return path.replace(/^file:\/\//, '');
}

class Query {
  conditions = [];

  eq(field, expected) {
    this.conditions.push({ field, matches: value => value === expected });
    return this;
  }

  gte(field, minimum) {
    this.conditions.push({
      field,
      matches: value => value !== null && value >= minimum,
    });
    return this;
  }

  orderBy(field) {
    this.sortField = field;
    return this;
  }

  limit(rowLimit) {
    this.rowLimit = rowLimit;
    return this;
  }

  exeForMetadata() {
    return callDevice('exeForMetadata', this);
  }

  release() {}
}

class Asset {
  static delete(assets) {
    return callDevice(
      'deleteAssets',
      assets.map(asset => asset.id),
    );
  }

  constructor(id) {
    this.id = id;
  }

  getUri() {
    return callDevice('getUri', this.id);
  }

  getIsInCloud() {
    return callDevice('getIsInCloud', this.id);
  }

  release() {}
}

export const mediaLibrary = {
  ...forwardToDevice('getPermissionsAsync', 'requestPermissionsAsync'),
  Asset,
  Query,
  AssetField: {
    CREATION_TIME: 'creationTime',
    IS_FAVORITE: 'isFavorite',
    MEDIA_TYPE: 'mediaType',
    MODIFICATION_TIME: 'modificationTime',
  },
  MediaType: { IMAGE: 'image' },
};

export const legacyMediaLibrary = forwardToDevice(
  'deleteAssetsAsync',
  'getAlbumsAsync',
  'getAssetsAsync',
);

export const cameraRoll = {
  CameraRoll: forwardToDevice('getPhotos', 'getPhotoThumbnail'),
};

export const fileSystem = {
  hash: (path, algorithm) =>
    callDevice('hash', stripFileScheme(path), algorithm),
  stat: path => callDevice('stat', stripFileScheme(path)),
  unlink: path => getImagePipeline().unlink(stripFileScheme(path)),
  async read(path, length, position, encoding = 'utf8') {
    const bytes = await callDevice(
      'read',
      stripFileScheme(path),
      length,
      position,
    );
    return Buffer.from(bytes).toString(encoding);
  },
};

export const image = {
  Image: {
    loadAsync: source => getImagePipeline().loadAsync(source),
    clearMemoryCache: async () => getImagePipeline().memoryCache.clear(),
    clearDiskCache: async () => getImagePipeline().diskCache.clear(),
  },
};

export const imageManipulator = {
  ImageManipulator: {
    manipulate: source => getImagePipeline().manipulate(source),
  },
  SaveFormat: { JPEG: 'jpeg' },
};
