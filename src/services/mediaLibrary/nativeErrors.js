import { MediaLibraryError } from '@/domain/MediaLibraryError';

const PERMISSION_CODES = new Set([
  // camera-roll
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
  'E_UNABLE_TO_LOAD_PERMISSION',
  // expo-media-library/legacy
  'E_NO_PERMISSIONS',
  'ERR_MEDIA_LIBRARY_PERMISSIONS',
]);

/**
 * Runs `operation` and converts a native error to a `MediaLibraryError`.
 *
 * @template T
 * @param {string} description Names the operation and its arguments.
 * @param {() => T | Promise<T>} operation
 * @param {MediaLibraryError['code']} [defaultCode]
 * @returns {Promise<T>}
 */
export async function callNative(
  description,
  operation,
  defaultCode = 'unreadable',
) {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof MediaLibraryError) {
      throw error;
    }
    throw new MediaLibraryError(
      PERMISSION_CODES.has(error.code) ? 'permissionDenied' : defaultCode,
      `${description} failed: ${error.message}`,
      { cause: error },
    );
  }
}
