const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps Android from restarting the activity when a Bluetooth scanner connects or sleeps.
 * A keyboard device with arrow keys also changes the `navigation` configuration, which Expo's template omits.
 */
module.exports = function withKeyboardScanner(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
