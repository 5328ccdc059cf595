const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map(domain => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

// From Android 12, allowBackup="false" no longer stops a device transfer, and
// a stored media id would identify a different photo on the new device.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

async function writeDataExtractionRules(config) {
  const outputDirectory = path.join(
    config.modRequest.platformProjectRoot,
    'app/src/main/res/xml',
  );
  await fs.mkdir(outputDirectory, { recursive: true });
  await fs.writeFile(
    path.join(outputDirectory, `${RULES_RESOURCE_NAME}.xml`),
    DATA_EXTRACTION_RULES,
  );
  return config;
}

function updateManifest(config) {
  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  attributes['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
  delete attributes['android:requestLegacyExternalStorage'];
  // The template queries for browsers, but the app opens no links.
  delete config.modResults.manifest.queries;
  return config;
}

/**
 * Excludes app data from backups and keeps the app in scoped storage.
 *
 * Manifest mods run in reverse order, so app.json lists this plugin before
 * expo-media-library, which adds requestLegacyExternalStorage.
 */
module.exports = function withAndroidPrivacy(config) {
  return withDangerousMod(withAndroidManifest(config, updateManifest), [
    'android',
    writeDataExtractionRules,
  ]);
};
