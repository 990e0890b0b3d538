// Fails when a bundle written by `expo export --source-maps` contains a file from the tooling directories.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const TOOLING_PATTERN = /^\/?(bench|dev|e2e|test)\//;

const mapPaths = readdirSync('dist', { recursive: true }).filter((name) => name.endsWith('.map'));
const sources = mapPaths.flatMap((name) => JSON.parse(readFileSync(path.join('dist', name), 'utf8')).sources);

// Without this, a change in how sources are named would make the next check pass on anything.
if (!sources.some((source) => /^\/?App\.js$/.test(source))) {
  throw new Error('No source map in dist/ lists App.js');
}
const toolingSources = sources.filter((source) => TOOLING_PATTERN.test(source));
if (toolingSources.length > 0) {
  throw new Error(`The production bundles contain ${toolingSources.join(', ')}`);
}
console.log(`${mapPaths.length} production bundles contain no tooling`);
