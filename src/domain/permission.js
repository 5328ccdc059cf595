import { MediaLibraryError } from './MediaLibraryError';

/** @param {import('@/services/interfaces').PermissionStatus | null} status */
export function isPermissionGranted(status) {
  return status === 'full' || status === 'partial';
}

/**
 * Revoked access looks like an empty library, so callers check the permission
 * before they conclude anything from an absent asset.
 *
 * @param {import('@/services/interfaces').MediaLibrary} mediaLibrary
 * @param {'full' | 'partial'} [earlierScope] The result of an earlier check.
 * @returns {Promise<'full' | 'partial'>} The narrower of the two scopes.
 * @throws {MediaLibraryError} With the code `permissionDenied`.
 */
export async function requirePermission(mediaLibrary, earlierScope = 'full') {
  const status = await mediaLibrary.getPermissionStatus();
  if (!isPermissionGranted(status)) {
    throw new MediaLibraryError(
      'permissionDenied',
      `Photo permission status is ${status}`,
    );
  }
  return earlierScope === 'partial' ? 'partial' : status;
}
