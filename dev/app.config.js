const config = require('../app.config');

// Plugins change only native builds, and the dev entry runs in Expo Go and the browser.
module.exports = { ...config, platforms: [...config.platforms, 'web'], plugins: [] };
