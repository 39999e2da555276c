import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_CLI_ENVIRONMENT } from '../dev/stack/settings';
import testData from '../dev/test-data.json';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'dist';
// These bundles are a check and are never shipped, so any API URL will do.
const EXAMPLE_API_URL = 'https://api.example.com';
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE = /^\/(dev|e2e|src\/testing)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputJson(path: string): unknown {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function checkBundleSources(bundlePath: string): void {
  const { sources } = readOutputJson(`${bundlePath}.map`) as { sources: string[] };
  // If the format of the paths changed, FORBIDDEN_SOURCE would silently match nothing.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The source map of ${bundlePath} does not list "${ENTRY_SOURCE}"`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  // A source map omits JSON modules, so the test logins are found by their content.
  if (readFileSync(join(OUTPUT_DIRECTORY, bundlePath)).includes(testData.adminLogin.password)) {
    forbiddenSources.push('/dev/test-data.json');
  }
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${bundlePath}: ${sources.length} sources, none from dev/ or the tests`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'expo',
  ['export', ...platformOptions, '--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
  {
    env: { EXPO_PUBLIC_API_URL: EXAMPLE_API_URL, ...process.env, ...EXPO_CLI_ENVIRONMENT },
    stdio: 'inherit',
  },
);

const { fileMetadata } = readOutputJson('metadata.json') as ExportMetadata;
for (const platform of PLATFORMS) checkBundleSources(fileMetadata[platform].bundle);
