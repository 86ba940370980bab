import { format } from 'date-fns/format';
import fc from 'fast-check';
import Papa from 'papaparse';

import { parseChunks } from '@/features/glucose-import/reader/csvChunks';
import { ImportError } from '@/features/glucose-import/reader/ImportError';

import { loadSample, readText } from '../support/glucoseImportReader';

const SEED = 20_270_108;
const MINUTE_MS = 60_000;
/** Summer time in the tests' zone, so that no clock time is repeated. */
const START_MS = Date.parse('2025-04-01T00:00:00Z');

const notes = fc.string({ unit: fc.constantFrom(...'ab 1,;"\n\té'), maxLength: 12 });
const dialects = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
});
const spellings = fc.record({
  time: fc.constantFrom(
    { pattern: "yyyy-MM-dd'T'HH:mm:ssXXX" },
    { pattern: 'yyyy/MM/dd HH:mm' },
    { pattern: 'MMM d, yyyy h:mm:ss a' },
    { pattern: 'dd.MM.yyyy HH:mm', dateOrder: 'day-first' },
    { pattern: 'dd-MM-yyyy hh:mm a', dateOrder: 'day-first' },
    { pattern: 'M/d/yy H:mm', dateOrder: 'month-first' },
  ),
  decimalSeparator: fc.constantFrom('.', ','),
  columnOrder: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
  preamble: fc.constantFrom([], [['My glucose'], ['']], [['Exported', '2025-12-01']]),
});
const entryLists = fc.uniqueArray(
  fc.record({
    minute: fc.nat(180 * 24 * 60),
    tenthsMmolL: fc.integer({ min: 12, max: 333 }),
    // "12,1" before an empty note and "12" before the note "1" are the same text, which is refused.
    note: notes.filter((note) => !/^\d+$/.test(note)),
  }),
  { selector: (entry) => entry.minute, minLength: 1 },
);

function writeCsv(entries, dialect, { time, decimalSeparator, columnOrder, preamble }) {
  const rows = entries.map(({ minute, tenthsMmolL, note }) => [
    format(START_MS + minute * MINUTE_MS, time.pattern),
    String(tenthsMmolL / 10).replace('.', decimalSeparator),
    note,
  ]);
  const table = [['Time', 'Glucose (mmol/L)', 'Note'], ...rows];
  const orderedTable = table.map((row) => columnOrder.map((index) => row[index]));
  return Papa.unparse([...preamble, ...orderedTable], dialect);
}

it('reads back the readings of any spreadsheet, sorted by time', async () => {
  const property = fc.asyncProperty(
    entryLists,
    dialects,
    spellings,
    async (entries, dialect, spelling) => {
      const choices = { timeZone: 'Europe/Berlin', dateOrder: spelling.time.dateOrder };

      const { samples } = await readText(writeCsv(entries, dialect, spelling), choices);

      expect(samples).toMatchObject(
        entries
          .toSorted((first, second) => first.minute - second.minute)
          .map(({ minute, tenthsMmolL }) => ({
            takenAt: new Date(START_MS + minute * MINUTE_MS).toISOString(),
            valueMgDl: expect.closeTo(tenthsMmolL * 1.8016, 6),
          })),
      );
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 300 });
});

it('parses the same rows wherever a chunk ends', () => {
  const property = fc.property(notes, dialects, fc.nat(50), (note, dialect, paddingLength) => {
    const cell = `${'x'.repeat(300 + paddingLength)}${note}\n${note}`;
    const rows = Array.from({ length: 250 }, (_, index) => [cell, String(index), cell]);

    const chunks = [...parseChunks(Papa.unparse(rows, dialect), dialect.delimiter)];

    expect(chunks.length).toBeGreaterThan(1);
    expect(chunks.flatMap((chunk) => chunk.rows).map((row) => row[1])).toEqual(
      rows.map((row) => row[1]),
    );
  });

  fc.assert(property, { seed: SEED, numRuns: 30 });
});

it('gives valid readings or a refusal for any damaged export', async () => {
  const sampleTexts = Object.keys(JSON.parse(loadSample('expected.json'))).map(loadSample);
  const damagedTexts = fc
    .tuple(fc.constantFrom(...sampleTexts), fc.noBias(fc.nat()), fc.nat(80), notes)
    .map(([text, position, deleteCount, insertion]) =>
      [...text].toSpliced(position % text.length, deleteCount, insertion).join(''),
    );

  const property = fc.asyncProperty(damagedTexts, async (text) => {
    const { samples } = await readText(text).catch((error) => {
      expect(error).toBeInstanceOf(ImportError);
      return { samples: [] };
    });
    const times = samples.map((sample) => sample.takenAt);

    expect(times).toEqual(times.toSorted());
    expect(samples.filter(({ valueMgDl }) => !(valueMgDl >= 20 && valueMgDl <= 600))).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: 200 });
});
