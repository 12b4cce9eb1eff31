// Fails if openapi.json or the API client differs from what `npm run generate` would write.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import {
  getBinaryPath,
  OUTPUT_DIRECTORY,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './paths';

const DESCRIPTION_PATH = 'server/openapi.json';
const CLIENT_PATH = 'src/services/api/generated';

function readSourceFiles(directory: string): Map<string, string> {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.ts'),
  );
  return new Map(names.map((name) => [name, readFileSync(path.join(directory, name), 'utf8')]));
}

function checkUpToDate(name: string, actual: unknown, expected: unknown): void {
  if (isDeepStrictEqual(actual, expected)) return;
  console.error(`${name} is out of date. Run: npm run generate`);
  process.exit(1);
}

const description = execFileSync(PYTHON_PATH, ['-m', 'plantroom', 'export-openapi'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
  maxBuffer: Infinity,
});
checkUpToDate(
  DESCRIPTION_PATH,
  readFileSync(path.join(ROOT_DIRECTORY, DESCRIPTION_PATH), 'utf8'),
  description,
);

const clientDirectory = path.join(OUTPUT_DIRECTORY, 'generated');
execFileSync(getBinaryPath('openapi-ts'), ['--output', clientDirectory, '--silent'], {
  cwd: ROOT_DIRECTORY,
});
checkUpToDate(
  CLIENT_PATH,
  readSourceFiles(path.join(ROOT_DIRECTORY, CLIENT_PATH)),
  readSourceFiles(clientDirectory),
);
