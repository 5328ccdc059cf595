import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { StoreBilling } from './billing/StoreBilling';
import { createDeviceStorage } from './createDeviceStorage';
import { AndroidMediaLibrary } from './mediaLibrary/android/AndroidMediaLibrary';
import { IosMediaLibrary } from './mediaLibrary/ios/IosMediaLibrary';

/** @returns {import('./interfaces').Services} */
export function createDeviceServices() {
  return {
    mediaLibrary:
      Platform.OS === 'ios'
        ? new IosMediaLibrary(createDeviceStorage('asset-details'))
        : new AndroidMediaLibrary(),
    billing: new StoreBilling(),
    storage: createDeviceStorage('app'),
    createId: randomUUID,
  };
}
