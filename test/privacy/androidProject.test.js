import fs from 'node:fs';
import { XML } from 'expo/config-plugins';
import { readProjectFile, resolveProjectPath } from './projectFiles';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const LEGACY_READ_PERMISSION = 'android.permission.READ_EXTERNAL_STORAGE';

// docs/privacy.md gives the reason for each.
const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  LEGACY_READ_PERMISSION,
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const LIBRARY_MANIFEST_PATHS = [
  'android/src/main/AndroidManifest.xml',
  'android/src/main/AndroidManifestNew.xml',
  'ReactAndroid/src/main/AndroidManifest.xml',
];

function readXml(relativePath) {
  return XML.parseXMLAsync(readProjectFile(relativePath));
}

function findDependencyManifestPaths() {
  const { packages } = JSON.parse(readProjectFile('package-lock.json'));
  return Object.keys(packages)
    .flatMap(directory =>
      LIBRARY_MANIFEST_PATHS.map(path => `${directory}/${path}`),
    )
    .filter(path => fs.existsSync(resolveProjectPath(path)));
}

async function readPermissions(manifestPath) {
  const { manifest } = await readXml(manifestPath);
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(tagName => manifest[tagName] ?? [])
    .map(({ $: attributes }) => ({
      name: attributes['android:name'],
      maxSdkVersion: attributes['android:maxSdkVersion'],
      isBlocked: attributes['tools:node'] === 'remove',
    }));
}

async function readApplicationAttributes() {
  const { manifest } = await readXml(APP_MANIFEST_PATH);
  return manifest.application[0].$;
}

describe('the Android project', () => {
  it('requests exactly the allowed permissions, with its dependencies', async () => {
    const appPermissions = await readPermissions(APP_MANIFEST_PATH);
    const dependencyPermissions = await Promise.all(
      findDependencyManifestPaths().map(readPermissions),
    );
    const blockedNames = appPermissions
      .filter(({ isBlocked }) => isBlocked)
      .map(({ name }) => name);

    const mergedNames = [...appPermissions, ...dependencyPermissions.flat()]
      .map(({ name }) => name)
      .filter(name => !blockedNames.includes(name));

    expect(new Set(mergedNames)).toEqual(new Set(ALLOWED_PERMISSIONS));
  });

  it('requests READ_EXTERNAL_STORAGE only up to Android 12L', async () => {
    expect(await readPermissions(APP_MANIFEST_PATH)).toContainEqual({
      name: LEGACY_READ_PERMISSION,
      maxSdkVersion: '32',
      isBlocked: false,
    });
  });

  it('stays in scoped storage', async () => {
    expect(await readApplicationAttributes()).not.toHaveProperty(
      'android:requestLegacyExternalStorage',
    );
  });

  it('requires Android 11, the first version with a deletion dialog', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^android\.minSdkVersion=30$/m,
    );
  });

  it('disables backup', async () => {
    expect(await readApplicationAttributes()).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes the files directory from %s',
    async sectionName => {
      const rules = await readXml(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      );
      const [section] = rules['data-extraction-rules'][sectionName];

      expect(section.exclude).toContainEqual({
        $: { domain: 'file', path: '.' },
      });
    },
  );

  it('does not sign a release with a debug key', () => {
    const buildScript = readProjectFile('android/app/build.gradle');

    expect(buildScript).toContain('signingConfig = signingConfigs.release');
    expect(buildScript).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
  });
});
