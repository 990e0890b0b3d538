const { execFileSync } = require('node:child_process');
const path = require('node:path');

const serverDirectory = path.join(__dirname, '..', 'server');
const serverBinary = path.join(serverDirectory, 'tmp', process.platform === 'win32' ? 'dev-server.exe' : 'dev-server');

/** Builds the dev server. Callers spawn the binary, because stopping `go run` leaves its child running. */
function buildServer() {
  execFileSync('go', ['build', '-o', serverBinary, './dev'], { cwd: serverDirectory, stdio: 'inherit' });
}

module.exports = { buildServer, serverBinary, serverDirectory };
