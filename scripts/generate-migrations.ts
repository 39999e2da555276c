import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

execFileSync('npx', ['drizzle-kit', 'generate', ...process.argv.slice(2)], { stdio: 'inherit' });

// Metro cannot import .sql files, so the app reads the scripts from one JSON array.
const scripts = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
writeFileSync(join(MIGRATIONS_DIRECTORY, 'scripts.json'), `${JSON.stringify(scripts, null, 2)}\n`);
