/** Prints, as JSON, the readings that the app would import from a file. */
import { openAsBlob, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import {
  describeSkippedRows,
  REQUIRED_CHOICE_MESSAGES,
} from '@/features/glucose-import/importMessages';
import { readDocumentText } from '@/features/glucose-import/reader/documentText';
import { readTable } from '@/features/glucose-import/reader/readTable';
import { countSkippedRows } from '@/features/glucose-import/reader/skippedRows';
import { detectTable } from '@/features/glucose-import/reader/table';
import { getDeviceTimeZone } from '@/features/glucose-import/reader/timeZones';
import { DATE_ORDERS, FILE_UNITS } from '@/features/glucose-import/reader/types';

const USAGE = `Usage: npm run --silent inspect:glucose -- FILE [--date-order ${DATE_ORDERS.join('|')}] [--unit ${FILE_UNITS.join('|')}] [--time-zone IANA_NAME]`;
const OPTION_HINTS: Record<string, string> = {
  dateOrder: ` Pass --date-order ${DATE_ORDERS.join('|')}.`,
  unit: ` Pass --unit ${FILE_UNITS.join('|')}.`,
};

function parseOption<Value>(text: string | undefined, values: readonly Value[]): Value | undefined {
  const value = values.find((candidate) => candidate === text);
  if (text !== undefined && !value) throw new Error(`Unknown option value "${text}".\n${USAGE}`);
  return value;
}

async function readFileText(path: string): Promise<string> {
  const sizeBytes = statSync(path).size;
  const blob = await openAsBlob(path);
  return readDocumentText({
    name: path,
    sizeBytes,
    readText: () => blob.text(),
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  });
}

async function inspectFile(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      unit: { type: 'string' },
      'time-zone': { type: 'string', default: getDeviceTimeZone() },
    },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);
  const choices = {
    dateOrder: parseOption(values['date-order'], DATE_ORDERS),
    unit: parseOption(values.unit, FILE_UNITS),
    timeZone: values['time-zone'],
  };

  // npm runs scripts in the package root, and sets INIT_CWD to the caller's directory.
  const text = await readFileText(resolve(process.env.INIT_CWD ?? '.', path));
  const { requiredChoices, samples, skippedRows } = await readTable(
    detectTable(text),
    choices,
    new Date(),
  );
  const causes = requiredChoices.map(
    (choice) => REQUIRED_CHOICE_MESSAGES[choice] + (OPTION_HINTS[choice] ?? ''),
  );
  if (causes.length > 0) throw new Error(causes.join('\n'));
  if (samples.length === 0) {
    const reasons = describeSkippedRows(skippedRows).map(
      ({ label, count, hint = '' }) => `${label}: ${count}. ${hint}`,
    );
    throw new Error(['This file has no readings to import.', ...reasons].join('\n'));
  }

  const readings = samples.map(({ takenAt, valueMgDl, sensorLimitFlag }) => ({
    takenAt,
    valueMgDl,
    sensorLimitFlag,
  }));
  console.log(JSON.stringify({ readings, skippedCount: countSkippedRows(skippedRows) }, null, 2));
}

inspectFile().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
