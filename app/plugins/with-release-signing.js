const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads these from ~/.gradle/gradle.properties, so no password is written into the project.
const SIGNING = `
if (findProperty('RPG_KEYSTORE')) {
    android.signingConfigs.create('upload') {
        storeFile = file(project.property('RPG_KEYSTORE'))
        storePassword = project.property('RPG_KEYSTORE_PASSWORD')
        keyAlias = project.property('RPG_KEY_ALIAS')
        keyPassword = project.property('RPG_KEY_PASSWORD')
    }
    android.buildTypes.release.signingConfig = android.signingConfigs.upload
}
`;

/** Signs Android's release builds with the owner's key, also after `expo prebuild --clean`. */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(SIGNING)) gradle.modResults.contents += SIGNING;
    return gradle;
  });
