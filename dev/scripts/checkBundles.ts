// Exports the production iOS and Android bundles, and fails if they hold development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getBinaryPath, OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';
import accounts from '../accounts.json';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;

const bundleDirectory = path.join(OUTPUT_DIRECTORY, 'bundles');

function readBundleFile(platform: string, extension: string): string {
  const directory = path.join(bundleDirectory, '_expo/static/js', platform);
  const name = readdirSync(directory).find((fileName) => fileName.endsWith(extension));
  if (!name) throw new Error(`${directory} has no ${extension} file`);
  return readFileSync(path.join(directory, name), 'utf8');
}

execFileSync(
  getBinaryPath('expo'),
  ['export', '--no-bytecode', '--source-maps', '--output-dir', bundleDirectory],
  { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
);

for (const platform of PLATFORMS) {
  const { sources } = JSON.parse(readBundleFile(platform, '.js.map')) as { sources: string[] };
  if (!sources.includes('/App.tsx'))
    throw new Error(`The ${platform} source map does not list /App.tsx`);
  const code = readBundleFile(platform, '.js');
  const leaks = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...accounts.map(({ email }) => email).filter((email) => code.includes(email)),
  ];
  if (leaks.length > 0) throw new Error(`The ${platform} bundle contains ${leaks.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
