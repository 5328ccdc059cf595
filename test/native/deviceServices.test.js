import { mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { createDeviceServices } from '@/services/createDeviceServices';
import { AndroidMediaLibrary } from '@/services/mediaLibrary/android/AndroidMediaLibrary';
import { IosMediaLibrary } from '@/services/mediaLibrary/ios/IosMediaLibrary';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(async () => {}),
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-media-library/legacy', () => ({}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

function getStorageOptions(optionName) {
  return createMMKV.mock.calls.map(([options]) => options[optionName]);
}

describe('createDeviceServices', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    Platform.OS = 'ios';
  });

  it.each([
    ['android', AndroidMediaLibrary],
    ['ios', IosMediaLibrary],
  ])('chooses the photo library of %s', (platform, expectedClass) => {
    Platform.OS = platform;

    expect(createDeviceServices().mediaLibrary).toBeInstanceOf(expectedClass);
  });

  it('stores data only in a directory that iOS excludes from backups', () => {
    createDeviceServices();

    expect(new Set(getStorageOptions('path'))).toEqual(
      new Set(['/Documents/mmkv']),
    );
    expect(mkdir).toHaveBeenCalledWith('/Documents/mmkv', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('separates app data from the iOS cache, which removes unknown keys', () => {
    createDeviceServices();

    expect(new Set(getStorageOptions('id')).size).toBe(2);
  });
});
