import 'react-native-gesture-handler/jestSetup';
import { Platform, ReactNativeVersion } from 'react-native';

// The preset reports version 1000, which makes React Navigation call an API
// that it avoids on the real version.
Platform.constants.reactNativeVersion = ReactNativeVersion;

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  // Also turns the navigator's transitions off.
  useReducedMotion: () => true,
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views. Its own Jest setup refers to an export that
// version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 1200 });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});
