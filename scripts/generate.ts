/** Writes the generated files. With `--check`, fails if one of them is stale. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

function runCommand(command: string, commandArguments: string[], cwd = '.'): string {
  return execFileSync(command, commandArguments, { cwd, encoding: 'utf8', maxBuffer: Infinity });
}

function runServerModule(moduleName: string): string {
  return runCommand('.venv/bin/python', ['-X', 'utf8', '-m', moduleName], 'server');
}

function bundleMigrations(): string {
  const migrations = readMigrationFiles({ migrationsFolder: 'src/db/migrations' });
  const statements = migrations.map((migration) =>
    migration.sql.map((statement) => statement.trim()),
  );
  return `${JSON.stringify(statements, null, 2)}\n`;
}

const generatorsByPath: Record<string, () => string> = {
  'server/openapi.json': () => runServerModule('farro.openapi'),
  'src/services/api/schema.generated.ts': () =>
    runCommand('openapi-typescript', ['server/openapi.json']),
  'src/features/foods/catalog.generated.json': () => runServerModule('farro.catalog.export'),
  'src/db/migrations.generated.json': bundleMigrations,
};

for (const [path, generateContent] of Object.entries(generatorsByPath)) {
  const content = generateContent();
  if (existsSync(path) && readFileSync(path, 'utf8') === content) continue;
  if (process.argv.includes('--check')) {
    console.error(`${path} is stale; run "npm run generate".`);
    process.exitCode = 1;
  } else {
    writeFileSync(path, content);
    console.log(`Wrote ${path}`);
  }
}
