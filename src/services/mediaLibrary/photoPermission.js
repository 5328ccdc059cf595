import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-media-library';

const IS_WRITE_ONLY = false;
const GRANULAR_PERMISSIONS = ['photo'];

/** @returns {import('../interfaces').PermissionStatus} */
function parsePermissionResponse({ status, accessPrivileges }) {
  if (status !== 'granted') {
    return status;
  }
  return accessPrivileges === 'limited' ? 'partial' : 'full';
}

export async function getPhotoPermission() {
  return parsePermissionResponse(
    await getPermissionsAsync(IS_WRITE_ONLY, GRANULAR_PERMISSIONS),
  );
}

export async function requestPhotoPermission() {
  return parsePermissionResponse(
    await requestPermissionsAsync(IS_WRITE_ONLY, GRANULAR_PERMISSIONS),
  );
}
