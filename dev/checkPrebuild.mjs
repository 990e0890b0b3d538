// Generates both native projects in a temporary copy, with and without Firebase files, and checks the output.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const INPUT_PATHS = ['app.config.js', 'assets', 'package.json', 'plugins', 'react-native.config.js'];
const FIREBASE_FILES = { GOOGLE_SERVICES_JSON: 'firebase.json.sample', GOOGLE_SERVICES_PLIST: 'firebase.plist.sample' };
const NO_FIREBASE_FILES = { GOOGLE_SERVICES_JSON: undefined, GOOGLE_SERVICES_PLIST: undefined };

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const directory = mkdtempSync(path.join(tmpdir(), 'tillory-prebuild-'));
const resolvePath = (name) => path.join(directory, name);
const readText = (name) => readFileSync(resolvePath(name), 'utf8');

function copyInputs() {
  INPUT_PATHS.forEach((name) => cpSync(name, resolvePath(name), { recursive: true }));
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
  writeFileSync(resolvePath(FIREBASE_FILES.GOOGLE_SERVICES_JSON), '{}');
  writeFileSync(resolvePath(FIREBASE_FILES.GOOGLE_SERVICES_PLIST), '<plist version="1.0"><dict/></plist>');
}

function runPrebuild(variables) {
  execFileSync(process.execPath, [expoCli, 'prebuild', '--clean', '--no-install'], {
    cwd: directory,
    env: { ...process.env, ...variables },
    stdio: 'inherit',
  });
}

try {
  copyInputs();

  runPrebuild(NO_FIREBASE_FILES);
  assert.match(readText('android/app/src/main/AndroidManifest.xml'), /configChanges="[^"]*navigation/);
  assert.doesNotMatch(readText('android/app/build.gradle'), /crashlytics/);

  runPrebuild(FIREBASE_FILES);
  assert.match(readText('android/app/build.gradle'), /crashlytics/);
  assert.match(readText('ios/Tillory/AppDelegate.swift'), /FirebaseApp\.configure/);
  assert.ok(existsSync(resolvePath('ios/GoogleService-Info.plist')), 'ios/GoogleService-Info.plist is missing');
} finally {
  rmSync(directory, { recursive: true });
}
