const TOOLING = {
  regex: '(^|\\./)(dev|test|bench)/',
  message: 'App code must not import from dev/, test/ or bench/.',
};
const REACT_NATIVE_IMAGE = {
  regex: '^react-native(-zoom-toolkit)?$',
  importNames: ['Image', 'ImageBackground', 'useImageResolution'],
  message: 'This API downloads ph:// assets from iCloud. Use expo-image.',
};
const HOSTED_SERVICES = {
  regex: '^(expo-iap|@dr.pogodin/react-native-fs)$',
  importNames: [
    'verifyPurchaseWithProvider',
    'kitApi',
    'downloadFile',
    'uploadFiles',
  ],
  message: 'This API uses the network. Only store billing may.',
};
const NETWORK_MODULES = {
  regex: '^(expo/fetch|expo-file-system|node:)',
  message: 'App code must not import network or Node modules.',
};
const IO_LIBRARIES = {
  regex:
    '^(expo-(media-library|image-manipulator|iap|crypto)|react-native-mmkv|@react-native-camera-roll/|@dr.pogodin/)',
  message: 'Only src/services/ imports I/O libraries.',
};
const UI_LIBRARIES = {
  regex: '^(react|expo|@react-|@shopify/|mobx-react)',
  message: 'This layer must load in plain Node.',
};
const MOBX = {
  regex: '^mobx',
  message: 'This layer must not depend on MobX.',
};
const DEVICE_SERVICES = {
  regex: '(^@|\\.)/services/(?!storage)',
  message: 'Stores receive services as arguments.',
};

function banLayers(...layers) {
  return {
    regex: `(^@|\\.)/(${layers.join('|')})(/|$)`,
    message: 'Imports run one way: screens, then store, then domain.',
  };
}

function restrictImports(files, patterns) {
  const commonPatterns = [
    TOOLING,
    REACT_NATIVE_IMAGE,
    HOSTED_SERVICES,
    NETWORK_MODULES,
  ];
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...commonPatterns, ...patterns] },
      ],
    },
  };
}

const UI_LAYERS = ['screens', 'navigators', 'components'];

// A later entry replaces the rule options of an earlier one.
module.exports = [
  restrictImports(['index.js', 'src/**'], [IO_LIBRARIES]),
  restrictImports(['src/screens/**'], [IO_LIBRARIES, banLayers('services')]),
  restrictImports(
    ['src/components/**'],
    [
      IO_LIBRARIES,
      MOBX,
      banLayers('screens', 'navigators', 'store', 'services'),
    ],
  ),
  restrictImports(
    ['src/store/**'],
    [IO_LIBRARIES, UI_LIBRARIES, DEVICE_SERVICES, banLayers(...UI_LAYERS)],
  ),
  restrictImports(['src/store/index.js'], [IO_LIBRARIES]),
  restrictImports(['src/services/**'], [banLayers(...UI_LAYERS, 'store')]),
  restrictImports(
    ['src/services/storage/**'],
    [IO_LIBRARIES, UI_LIBRARIES, banLayers(...UI_LAYERS, 'store')],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      IO_LIBRARIES,
      UI_LIBRARIES,
      MOBX,
      banLayers(...UI_LAYERS, 'store', 'services'),
    ],
  ),
];
