// Crashlytics is autolinked into every build. Its Xcode phase that uploads symbols fails without the Firebase file.
module.exports = process.env.GOOGLE_SERVICES_PLIST
  ? {}
  : { dependencies: { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } } };
