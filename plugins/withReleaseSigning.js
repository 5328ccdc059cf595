const fs = require('node:fs/promises');
const path = require('node:path');
const { withAppBuildGradle, withDangerousMod } = require('expo/config-plugins');

// From `signingConfigs {` to the line that gives `release` the debug key.
const TEMPLATE_SIGNING_PATTERN =
  /signingConfigs \{.*?release \{.*?signingConfig[ =]+signingConfigs\.debug/s;

const RELEASE_SIGNING = `signingConfigs {
        release {
            def storePath = findProperty('KEEPONE_UPLOAD_STORE_FILE')
            storeFile = storePath ? file(storePath) : null
            storePassword = findProperty('KEEPONE_UPLOAD_STORE_PASSWORD')
            keyAlias = findProperty('KEEPONE_UPLOAD_KEY_ALIAS')
            keyPassword = findProperty('KEEPONE_UPLOAD_KEY_PASSWORD')
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release`;

const SIGNING_CHECK = `
def missingSigningProperties = [
    'KEEPONE_UPLOAD_STORE_FILE',
    'KEEPONE_UPLOAD_STORE_PASSWORD',
    'KEEPONE_UPLOAD_KEY_ALIAS',
    'KEEPONE_UPLOAD_KEY_PASSWORD',
].findAll { !project.hasProperty(it) }

tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        if (missingSigningProperties) {
            throw new GradleException("Release signing requires the Gradle properties \${missingSigningProperties}. See docs/release.md.")
        }
    }
}
`;

function updateBuildGradle(config) {
  const { contents } = config.modResults;
  if (contents.includes(RELEASE_SIGNING)) {
    return config;
  }
  if (!TEMPLATE_SIGNING_PATTERN.test(contents)) {
    throw new Error(
      `withReleaseSigning: app/build.gradle does not match ${TEMPLATE_SIGNING_PATTERN}`,
    );
  }
  config.modResults.contents =
    contents.replace(TEMPLATE_SIGNING_PATTERN, RELEASE_SIGNING) + SIGNING_CHECK;
  return config;
}

async function removeTemplateKeystore(config) {
  await fs.rm(
    path.join(config.modRequest.platformProjectRoot, 'app/debug.keystore'),
    { force: true },
  );
  return config;
}

/**
 * Signs release builds with the upload key that Gradle properties name, in
 * place of the template's public debug key. Debug builds use the key that the
 * Android Gradle plugin generates on each machine.
 */
module.exports = function withReleaseSigning(config) {
  return withDangerousMod(withAppBuildGradle(config, updateBuildGradle), [
    'android',
    removeTemplateKeystore,
  ]);
};
