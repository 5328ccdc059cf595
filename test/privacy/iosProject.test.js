import plist from '@expo/plist';
import { readProjectFile } from './projectFiles';

function readPlist(filename) {
  return plist.parse(readProjectFile(`ios/KeepOne/${filename}`));
}

describe('the iOS project', () => {
  it('has a usage text for reading photos and no other', () => {
    const usageKeys = Object.keys(readPlist('Info.plist')).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  it('stops iOS from asking for more photos under partial access', () => {
    expect(
      readPlist('Info.plist').PHPhotoLibraryPreventAutomaticLimitedAccessAlert,
    ).toBe(true);
  });

  it('has no entitlement', () => {
    expect(Object.keys(readPlist('KeepOne.entitlements'))).toEqual([]);
  });

  it('declares no tracking and no data collection', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe.each([
  ['expo-image', 'ios/Loaders/PhotoLibraryAssetLoader.swift'],
  ['expo-media-library', 'ios/next/objects/asset/UriExtractor.swift'],
])('the installed %s', (packageName, sourcePath) => {
  it('does not download from iCloud', () => {
    const source = readProjectFile(`node_modules/${packageName}/${sourcePath}`);

    expect(source).toContain('isNetworkAccessAllowed = false');
    expect(source).not.toContain('isNetworkAccessAllowed = true');
  });

  it('builds from the patched source', () => {
    const { expo } = JSON.parse(readProjectFile('package.json'));

    expect(expo.autolinking.ios.buildFromSource).toContain(packageName);
  });
});

describe('the installed camera-roll', () => {
  it('renders thumbnails with their edits', () => {
    const source = readProjectFile(
      'node_modules/@react-native-camera-roll/camera-roll/ios/RNCCameraRoll.mm',
    );

    const [, version] = source.match(
      /RCT_EXPORT_METHOD\(getPhotoThumbnail:.*?requestOptions\.version = (\w+)/s,
    );

    expect(version).toBe('PHImageRequestOptionsVersionCurrent');
  });
});
