const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inlineRequires, a module is evaluated on the first use of its exports, so that forms, time zones
// and other libraries that checkout does not need stay out of start-up. A bare `import 'name'` still runs at once.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
