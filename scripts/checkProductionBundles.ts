/** Fails if the exported bundles lack their settings or contain a development module. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBuildSettings } from '@/services/buildSettings';

const DEVELOPMENT_MODULE_PATTERN =
  /^\/(dev|tests|e2e|benchmarks|scripts|node_modules\/farro-dev)\//;

console.log(`Server: ${readBuildSettings().apiUrl}`);

for (const platform of ['ios', 'android']) {
  const directory = join('dist/_expo/static/js', platform);
  const modulePaths = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources,
    );

  if (!modulePaths.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /src/App.tsx, so it cannot be checked`,
    );
  }
  const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none for development`);
}
