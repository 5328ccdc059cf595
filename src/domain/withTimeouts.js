import pTimeout from 'p-timeout';
import { MediaLibraryError } from './MediaLibraryError';

export const PERMISSION_TIMEOUT_MS = 10_000;
export const THUMBNAIL_TIMEOUT_MS = 15_000;
// Covers a read that is queued behind several 200 MB files on slow storage.
export const READ_TIMEOUT_MS = 60_000;
const STAT_TIMEOUT_PER_ASSET_MS = 20;

function createTimeoutError(methodName, timeoutMs) {
  return new MediaLibraryError(
    'timeout',
    `${methodName}: no response in ${timeoutMs} ms`,
  );
}

// A large library lists for minutes, so each page restarts the timeout.
async function listAssetsWithTimeout(mediaLibrary, { signal, onProgress }) {
  let timer;
  try {
    return await new Promise((resolve, reject) => {
      const restartTimer = () => {
        clearTimeout(timer);
        timer = setTimeout(
          () => reject(createTimeoutError('listAssets', READ_TIMEOUT_MS)),
          READ_TIMEOUT_MS,
        );
      };
      const handleProgress = listedCount => {
        restartTimer();
        onProgress(listedCount);
      };
      restartTimer();
      mediaLibrary
        .listAssets({ signal, onProgress: handleProgress })
        .then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Makes a native call that never returns reject with the code `timeout`.
 * Calls that wait for the user have no timeout.
 *
 * @param {import('@/services/interfaces').MediaLibrary} mediaLibrary
 * @returns {import('@/services/interfaces').MediaLibrary}
 */
export function withTimeouts(mediaLibrary) {
  const limit = (methodName, timeoutMs, promise) =>
    pTimeout(promise, {
      milliseconds: timeoutMs,
      fallback: () => Promise.reject(createTimeoutError(methodName, timeoutMs)),
    });

  return {
    get deletionPolicy() {
      return mediaLibrary.deletionPolicy;
    },
    requestPermission: () => mediaLibrary.requestPermission(),
    openSystemSettings: () => mediaLibrary.openSystemSettings(),
    deleteAssets: assets => mediaLibrary.deleteAssets(assets),
    listAssets: options => listAssetsWithTimeout(mediaLibrary, options),
    getPermissionStatus: () =>
      limit(
        'getPermissionStatus',
        PERMISSION_TIMEOUT_MS,
        mediaLibrary.getPermissionStatus(),
      ),
    statAssets: assets =>
      limit(
        'statAssets',
        READ_TIMEOUT_MS + assets.length * STAT_TIMEOUT_PER_ASSET_MS,
        mediaLibrary.statAssets(assets),
      ),
    hashAsset: asset =>
      limit('hashAsset', READ_TIMEOUT_MS, mediaLibrary.hashAsset(asset)),
    readBytes: (asset, offset, length) =>
      limit(
        'readBytes',
        READ_TIMEOUT_MS,
        mediaLibrary.readBytes(asset, offset, length),
      ),
    readThumbnail: asset =>
      limit(
        'readThumbnail',
        THUMBNAIL_TIMEOUT_MS,
        mediaLibrary.readThumbnail(asset),
      ),
    clearThumbnailCache: () =>
      limit(
        'clearThumbnailCache',
        THUMBNAIL_TIMEOUT_MS,
        mediaLibrary.clearThumbnailCache(),
      ),
  };
}
