import metroConfig from '../../metro.config';
import { resolveProjectPath } from './projectFiles';

// Metro itself does not load in the React Native test environment.
jest.mock('expo/metro-config', () => ({
  getDefaultConfig: () => ({ resolver: { blockList: [] } }),
}));

function isBlocked(relativePath) {
  return metroConfig.resolver.blockList.some(pattern =>
    pattern.test(resolveProjectPath(relativePath)),
  );
}

describe('the phone bundler', () => {
  it.each(['bench/scan.js', 'dev/photos/cat.jpg', 'test/fixture.json'])(
    'refuses %s',
    relativePath => {
      expect(isBlocked(relativePath)).toBe(true);
    },
  );

  it.each(['index.js', 'device.js', 'node_modules/library/dev/index.js'])(
    'accepts %s',
    relativePath => {
      expect(isBlocked(relativePath)).toBe(false);
    },
  );
});
