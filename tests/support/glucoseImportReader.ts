import { readFileSync } from 'node:fs';

import { readTable } from '@/features/glucose-import/reader/readTable';
import { detectTable } from '@/features/glucose-import/reader/table';

const NOW = new Date('2027-01-08T16:25:00Z');

export function loadSample(fileName) {
  return readFileSync(`tests/fixtures/glucose/${fileName}`, 'utf8');
}

/** Reads `text` in UTC, unless `choices` names another zone. */
export async function readText(text, choices = {}, checkpoint = undefined) {
  return readTable(detectTable(text), { timeZone: 'UTC', ...choices }, NOW, checkpoint);
}

/** Returns one field of each reading in the file that has `lines`. */
export async function readField(fieldName, lines, choices = {}) {
  const { samples, requiredChoices } = await readText(lines.join('\n'), choices);
  expect(requiredChoices).toEqual([]);
  return samples.map((sample) => sample[fieldName]);
}

/** Returns the lines of a file with one of `cells` for each hour of a day. */
export function buildHourlyLines(valueLabel, cells) {
  return [`Time;${valueLabel}`, ...cells.map((cell, hour) => `2025-03-14 ${hour}:30;${cell}`)];
}
