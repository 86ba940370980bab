import { readFileSync } from 'node:fs';

import { pickFile, pressButton, signUp } from './actions';

export async function openImport(page) {
  await signUp(page);
  await pressButton(page, /^Glucose/);
  await pressButton(page, 'Import CSV');
}

/** Picks a file that has `content`, or the sample export called `name`. */
export async function chooseFile(
  page,
  name,
  content = readFileSync(`tests/fixtures/glucose/${name}`),
) {
  await pickFile(page, { name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
