import { Linter } from 'eslint';
import eslintConfig from '../../eslint.config';
import { PROJECT_ROOT, resolveProjectPath } from './projectFiles';

const linter = new Linter({ cwd: PROJECT_ROOT });

/** Lints `code` as the file `relativePath`, under the project's configuration. */
function findViolations(relativePath, code) {
  const messages = linter.verify(
    code,
    eslintConfig,
    resolveProjectPath(relativePath),
  );
  if (messages.some(message => message.fatal)) {
    throw new SyntaxError(`findViolations: cannot parse code ${code}`);
  }
  return messages.filter(({ ruleId }) => ruleId.startsWith('no-restricted-'));
}

describe('the lint configuration', () => {
  it.each([
    'fetch(url);',
    'globalThis.fetch(url);',
    'new XMLHttpRequest();',
    'new WebSocket(url);',
    'new EventSource(url);',
    'navigator.sendBeacon(url);',
    "import { fetch } from 'expo/fetch';",
    "import { File } from 'expo-file-system';",
    "import { uploadFiles } from '@dr.pogodin/react-native-fs';",
    "import * as fileSystem from '@dr.pogodin/react-native-fs';",
    "import { verifyPurchaseWithProvider } from 'expo-iap';",
    "import { Image } from 'react-native';",
    "import { useImageResolution } from 'react-native-zoom-toolkit';",
  ])('bans network access: %s', code => {
    expect(findViolations('src/services/example.js', code)).not.toEqual([]);
  });

  it.each([
    'items.toSorted();',
    'Object.groupBy(items, getKey);',
    'Buffer.from(text);',
    'signal.throwIfAborted();',
    'map.values().filter(Boolean);',
    'items.push(...assets);',
    'pMap(items, visit, { signal });',
  ])('bans what fails on Hermes: %s', code => {
    expect(findViolations('src/domain/example.js', code)).not.toEqual([]);
  });

  it.each([
    ['src/example.js', "Platform.OS === 'web';"],
    ['src/example.web.js', 'export {};'],
  ])('bans web-only code in %s', (relativePath, code) => {
    expect(findViolations(relativePath, code)).not.toEqual([]);
  });

  it.each([
    ['index.js', './dev/FakeBilling'],
    ['src/example.js', '../test/FakeStorage'],
    ['src/domain/example.js', 'react-native'],
    ['src/domain/example.js', 'mobx'],
    ['src/domain/example.js', '@/store'],
    ['src/store/example.js', 'expo-iap'],
    ['src/store/example.js', '@/services/createDeviceServices'],
    ['src/services/storage/example.js', 'react-native-mmkv'],
    ['src/components/example.js', '@/store'],
    ['src/screens/example.js', 'expo-media-library'],
  ])('bans %s from importing %s', (relativePath, moduleName) => {
    expect(findViolations(relativePath, `import '${moduleName}';`)).not.toEqual(
      [],
    );
  });

  it.each([
    ['src/services/example.js', 'expo-media-library'],
    ['src/store/example.js', '@/domain/permission'],
    ['src/screens/example.js', '@/store'],
  ])('lets %s import %s', (relativePath, moduleName) => {
    expect(findViolations(relativePath, `import '${moduleName}';`)).toEqual([]);
  });
});
