/** Builds the real adapters on simulated devices. Only libraries are mocked. */
import { Linking } from 'react-native';
import { AndroidMediaLibrary } from '@/services/mediaLibrary/android/AndroidMediaLibrary';
import { IosMediaLibrary } from '@/services/mediaLibrary/ios/IosMediaLibrary';
import { FakeStorage } from '../FakeStorage';
import { AndroidDevice } from './AndroidDevice';
import { IosDevice } from './IosDevice';
import { forwardToDevice } from './libraryMocks';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./libraryMocks').fileSystem,
);
jest.mock(
  '@react-native-camera-roll/camera-roll',
  () => require('./libraryMocks').cameraRoll,
);
jest.mock('expo-image', () => require('./libraryMocks').image);
jest.mock(
  'expo-image-manipulator',
  () => require('./libraryMocks').imageManipulator,
);
jest.mock('expo-media-library', () => require('./libraryMocks').mediaLibrary);
jest.mock(
  'expo-media-library/legacy',
  () => require('./libraryMocks').legacyMediaLibrary,
);
Object.assign(Linking, forwardToDevice('openSettings'));

export function setUpAndroid() {
  return { device: new AndroidDevice(), library: new AndroidMediaLibrary() };
}

export function createIosLibrary(cacheStorage) {
  return new IosMediaLibrary(cacheStorage);
}

export function setUpIos() {
  const cacheStorage = new FakeStorage();
  return {
    device: new IosDevice(),
    library: createIosLibrary(cacheStorage),
    cacheStorage,
  };
}
