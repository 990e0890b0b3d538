// Fails when regenerating from server/openapi.yaml changes a file.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'api/schema.d.ts',
  'server/internal/api/server.gen.go',
  'server/internal/schema/schema.gen.go',
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path));
execSync('npm run --silent generate', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter((path, index) => !readFileSync(path).equals(previousContents[index]));

if (stalePaths.length > 0) {
  console.error(`These files were stale and have been regenerated: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
