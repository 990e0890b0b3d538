const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { buildServer } = require('../../dev/buildServer');

const devDirectory = path.join(__dirname, '..', '..', 'dev');
const webDirectory = path.join(devDirectory, 'dist');

/** Builds the dev server and the dev entry's web bundle. SKIP_BUILD=1 reuses the previous build. */
function build() {
  if (process.env.SKIP_BUILD) {
    return;
  }
  buildServer();
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: devDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

module.exports = Object.assign(build, { webDirectory });
