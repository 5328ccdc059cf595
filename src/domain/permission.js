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

/**
 * Rejects when access was removed, or narrowed from full to partial. A scan that
 * went on would cover less of the library than the user started it for.
 *
 * @param {import('@/services/interfaces').MediaLibrary} mediaLibrary
 * @param {'full' | 'partial'} expectedScope
 * @throws {MediaLibraryError} With the code `permissionDenied`.
 */
export async function requireAccessScope(mediaLibrary, expectedScope) {
  const scope = await requirePermission(mediaLibrary, expectedScope);
  if (scope !== expectedScope) {
    throw new MediaLibraryError(
      'permissionDenied',
      `Photo access scope is ${scope}, expected ${expectedScope}`,
    );
  }
}
