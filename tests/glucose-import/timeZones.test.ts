import fc from 'fast-check';

import { createWallClockConverter } from '@/features/glucose-import/reader/timeZones';

import { loadSample, readField } from '../support/glucoseImportReader';

const HEADER = 'Time,Glucose (mg/dL)';
const BERLIN = { timeZone: 'Europe/Berlin' };

function buildRows(day, times) {
  return times.map((time, index) => `${day} ${time},${100 + index}`);
}

async function readUtcTimes(rows) {
  const times = await readField('takenAt', [HEADER, ...rows], BERLIN);
  return times.map((time) => time.slice(11, 16));
}

describe('when the clocks go back', () => {
  const rows = buildRows('2025-10-26', ['01:50', '02:20', '02:50', '02:20', '02:50', '03:20']);

  it.each([
    ['oldest first', rows],
    ['newest first', rows.toReversed()],
  ])('separates the two passes in a file that is %s', async (_order, orderedRows) => {
    expect(await readField('valueMgDl', [HEADER, ...orderedRows], BERLIN)).toEqual([
      100, 101, 102, 103, 104, 105,
    ]);
  });

  it('keeps both passes in a file that is sorted by clock time', async () => {
    expect(await readUtcTimes(rows.toSorted())).toEqual([
      '23:50',
      '00:20',
      '00:50',
      '01:20',
      '01:50',
      '02:20',
    ]);
  });

  it('does not turn a duplicate row into a second reading', async () => {
    expect(await readUtcTimes([rows[1], rows[1]])).toEqual(['00:20']);
  });

  it('follows the transmitter time when the later pass is listed first', async () => {
    const lines = loadSample('dexcom_clarity_dst_fall_back.csv').split('\r\n');
    const swappedLines = [lines[0], lines[12], lines[14], lines[13]];

    expect(await readField('valueMgDl', swappedLines, { timeZone: 'America/New_York' })).toEqual([
      129, 127, 108,
    ]);
  });
});

describe('when the clocks go forward', () => {
  it('leaves no gap', async () => {
    expect(await readUtcTimes(buildRows('2025-03-30', ['01:58', '03:03']))).toEqual([
      '00:58',
      '01:03',
    ]);
  });

  it('reads a time in the skipped hour with the old offset', async () => {
    expect(await readUtcTimes(buildRows('2025-03-30', ['02:30']))).toEqual(['01:30']);
  });
});

it.each([
  'America/St_Johns',
  'America/Santiago',
  'Africa/Casablanca',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
])('converts any clock time in %s back to its instant', (timeZone) => {
  const convertWallClock = createWallClockConverter(timeZone);
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const seconds = fc.integer({ min: 1_600_000_000, max: 1_800_000_000 });

  fc.assert(
    fc.property(fc.noBias(seconds), (unixSeconds) => {
      const instantMs = unixSeconds * 1000;
      const { earlierMs, laterMs } = convertWallClock(Date.parse(`${format.format(instantMs)}Z`));

      expect([earlierMs, laterMs]).toContain(instantMs);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
