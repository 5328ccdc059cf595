import { MediaLibraryError } from './MediaLibraryError';

const PERMISSION_TIMEOUT_MS = 10_000;
const THUMBNAIL_TIMEOUT_MS = 15_000;
// Covers a read that is queued behind several 200 MB files on slow storage.
export const READ_TIMEOUT_MS = 60_000;
const STAT_TIMEOUT_PER_ASSET_MS = 20;

// A timeout counts ticks instead of setting a deadline. A suspended app's
// overdue timers fire on resume, and a deadline would then fail a healthy call.
const TICK_MS = 1000;

/** `call` receives a function that restarts the timeout. */
function callWithTimeout(methodName, timeoutMs, call) {
  let timer;
  return new Promise((resolve, reject) => {
    let elapsedMs = 0;
    timer = setInterval(() => {
      elapsedMs += TICK_MS;
      if (elapsedMs < timeoutMs) return;
      reject(
        new MediaLibraryError(
          'timeout',
          `${methodName}: no response in ${timeoutMs} ms`,
        ),
      );
    }, TICK_MS);
    const restartTimeout = () => {
      elapsedMs = 0;
    };
    call(restartTimeout).then(resolve, reject);
  }).finally(() => clearInterval(timer));
}

/**
 * Makes a native call that never returns reject with the code `timeout`.
 * Calls that wait for the user have no timeout.
 *
 * @param {import('@/services/interfaces').MediaLibrary} mediaLibrary
 * @returns {import('@/services/interfaces').MediaLibrary}
 */
export function withTimeouts(mediaLibrary) {
  return {
    get deletionPolicy() {
      return mediaLibrary.deletionPolicy;
    },
    requestPermission: () => mediaLibrary.requestPermission(),
    openSystemSettings: () => mediaLibrary.openSystemSettings(),
    deleteAssets: assets => mediaLibrary.deleteAssets(assets),
    getPermissionStatus: () =>
      callWithTimeout('getPermissionStatus', PERMISSION_TIMEOUT_MS, () =>
        mediaLibrary.getPermissionStatus(),
      ),
    // A large library lists for minutes, so each page restarts the timeout.
    listAssets: ({ signal, onProgress }) =>
      callWithTimeout('listAssets', READ_TIMEOUT_MS, restartTimeout =>
        mediaLibrary.listAssets({
          signal,
          onProgress: listedCount => {
            restartTimeout();
            onProgress(listedCount);
          },
        }),
      ),
    statAssets: assets =>
      callWithTimeout(
        'statAssets',
        READ_TIMEOUT_MS + assets.length * STAT_TIMEOUT_PER_ASSET_MS,
        () => mediaLibrary.statAssets(assets),
      ),
    hashAsset: asset =>
      callWithTimeout('hashAsset', READ_TIMEOUT_MS, () =>
        mediaLibrary.hashAsset(asset),
      ),
    readBytes: (asset, offset, length) =>
      callWithTimeout('readBytes', READ_TIMEOUT_MS, () =>
        mediaLibrary.readBytes(asset, offset, length),
      ),
    readThumbnail: asset =>
      callWithTimeout('readThumbnail', THUMBNAIL_TIMEOUT_MS, () =>
        mediaLibrary.readThumbnail(asset),
      ),
    clearThumbnailCache: () =>
      callWithTimeout('clearThumbnailCache', THUMBNAIL_TIMEOUT_MS, () =>
        mediaLibrary.clearThumbnailCache(),
      ),
  };
}
