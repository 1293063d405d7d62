const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the variables as it builds, so no password is written to the generated project.
const SIGNING = `
android {
    if (System.getenv('ANDROID_KEYSTORE')) {
        signingConfigs {
            upload {
                storeFile = file(System.getenv('ANDROID_KEYSTORE'))
                storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias = System.getenv('ANDROID_KEY_ALIAS') ?: 'upload'
                keyPassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.findByName('upload')
}
`;

/** Expo's template signs a release with the debug key that everyone has. This signs it with the team's, or not at all. */
module.exports = (config) =>
  withAppBuildGradle(config, (android) => {
    if (!android.modResults.contents.includes(SIGNING)) android.modResults.contents += SIGNING;
    return android;
  });
