// Starts the dev server and then Expo, and stops both when either exits.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';

import { buildServer, serverBinary, serverDirectory } from './buildServer.js';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const children = [];

function stopAll(exitCode) {
  process.exitCode ??= exitCode;
  children.forEach((child) => child.kill());
}

function startChild(command, args, options) {
  const child = spawn(command, args, options).on('exit', (exitCode) => stopAll(exitCode ?? 1));
  children.push(child);
  return child;
}

function startExpo(apiPort) {
  startChild(process.execPath, [expoCli, 'start', import.meta.dirname, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
  });
}

buildServer();
const server = startChild(serverBinary, [], { cwd: serverDirectory, stdio: ['ignore', 'pipe', 'inherit'] });
createInterface({ input: server.stdout }).on('line', (line) => {
  console.log(line);
  const apiPort = /^Server listening on port (\d+)/.exec(line)?.[1];
  if (apiPort) {
    startExpo(apiPort);
  }
});

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));
