import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createMMKV } from 'react-native-mmkv';

/**
 * Opens an MMKV instance that stays out of backups, because a stored media id
 * is meaningless on another device. The directory attribute excludes it on
 * iOS, and the manifest does on Android.
 *
 * @param {string} id
 * @returns {import('./interfaces').KeyValueStorage}
 */
export function createDeviceStorage(id) {
  const path = `${DocumentDirectoryPath}/mmkv`;
  // mkdir also sets the attribute on an existing directory, so the next launch
  // retries after a failure.
  mkdir(path, { NSURLIsExcludedFromBackupKey: true }).catch(() => {});
  // Without recovery, one checksum error discards every key.
  return createMMKV({ id, path, recoveryStrategy: 'recover-on-error' });
}
