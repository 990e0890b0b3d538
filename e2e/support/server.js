const { spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir, userInfo } = require('node:os');
const path = require('node:path');
const { createInterface } = require('node:readline');

const { Client } = require('pg');

const { serverBinary, serverDirectory } = require('../../dev/buildServer');

const adminUrl = process.env.TEST_DATABASE_URL ?? 'postgres:///postgres';

// Like the Go server, use the local socket and the current user when the URL names neither.
process.env.PGHOST ??= ['/var/run/postgresql', '/tmp'].find(existsSync) ?? 'localhost';
process.env.PGUSER ??= userInfo().username;

async function runSql(connectionString, statement, values) {
  const client = new Client({ connectionString });
  await client.connect().catch((error) => {
    throw new Error(`PostgreSQL is unreachable; start it or set TEST_DATABASE_URL: ${error.message}`);
  });
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Starts the dev server on a free port with a database of its own. `isSeeded` adds the dev shop and its logins. */
async function startServer({ isSeeded = false } = {}) {
  const databaseName = `tillory_e2e_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = Object.assign(new URL(adminUrl), { pathname: `/${databaseName}` }).href;
  await runSql(adminUrl, `CREATE DATABASE ${databaseName}`);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'tillory-photos-'));
  // Other messages are ignored: a job sends an invitation at any time, and it must not replace a code.
  const codesByPhone = new Map();
  let child;
  let port = '0';

  /** Starts the process, on the same port as before when it has run already. */
  function startProcess() {
    child = spawn(serverBinary, {
      cwd: serverDirectory,
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        PORT: port,
        SEED: String(isSeeded),
        PHOTO_DIRECTORY: photoDirectory,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    return new Promise((resolve, reject) => {
      child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
      createInterface({ input: child.stdout }).on('line', (line) => {
        const codeSms = /^SMS to (\S+): (\d{6}) /.exec(line);
        const listening = /^Server listening on port (\d+)/.exec(line);
        if (codeSms) {
          codesByPhone.set(codeSms[1], codeSms[2]);
        } else if (listening) {
          [, port] = listening;
          resolve();
        }
      });
    });
  }

  async function stopProcess(signal = 'SIGTERM') {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, 'exit');
    }
  }

  await startProcess();
  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl,
    startProcess,
    stopProcess,
    query: (statement, values) => runSql(databaseUrl, statement, values),

    /** Returns and forgets the newest sign-in code of phone, or undefined. */
    takeCode(phone) {
      const code = codesByPhone.get(phone);
      codesByPhone.delete(phone);
      return code;
    },

    async stop() {
      await stopProcess();
      await runSql(adminUrl, `DROP DATABASE ${databaseName}`);
      await rm(photoDirectory, { recursive: true });
    },
  };
}

module.exports = { startServer };
