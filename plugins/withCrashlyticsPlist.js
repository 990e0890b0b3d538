const { copyFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies the Firebase file to ios/, where the symbol upload of Crashlytics 26.4 expects it. A release with
 * https://github.com/invertase/react-native-firebase/pull/9305 makes this plugin and react-native.config.js obsolete.
 */
module.exports = function withCrashlyticsPlist(config) {
  return withDangerousMod(config, [
    'ios',
    async (iosConfig) => {
      const { projectRoot, platformProjectRoot } = iosConfig.modRequest;
      await copyFile(
        path.resolve(projectRoot, iosConfig.ios.googleServicesFile),
        path.join(platformProjectRoot, 'GoogleService-Info.plist'),
      );
      return iosConfig;
    },
  ]);
};
