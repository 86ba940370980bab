/** Fails if the phone's database schema has a change that no migration makes. */
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import config from '../drizzle.config';

// drizzle-kit has no dry run, so it gets a copy of the migrations. It needs a relative path.
const copyDirectory = relative('.', mkdtempSync(join(tmpdir(), 'farro-migrations-')));
cpSync(String(config.out), copyDirectory, { recursive: true });
const options = Object.entries({ ...config, out: copyDirectory }).map(
  ([name, value]) => `--${name}=${value}`,
);
const { stdout } = spawnSync('drizzle-kit', ['generate', ...options], {
  encoding: 'utf8',
  stdio: ['ignore', 'pipe', 'inherit'],
});
rmSync(copyDirectory, { recursive: true });

if (!stdout.includes('No schema changes')) {
  console.error(
    `${config.schema} differs from ${config.out}; run "npx drizzle-kit generate --name CHANGE".`,
  );
  process.exitCode = 1;
}
