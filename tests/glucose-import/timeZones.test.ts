import fc from 'fast-check';

import { createWallClockConverter } from '@/features/glucose-import/reader/timeZones';

import { loadSample, readField, readText } from '../support/glucoseImportReader';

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

describe('a time zone column', () => {
  const buildLines = (label, zone) => [`Time,BG,${label}`, `2025-07-14 09:00,101,${zone}`];

  it.each([
    ['Timezone', 'America/New_York'],
    ['Fuseau horaire', 'America/Toronto'],
    ['TZ', '-0400'],
    ['UTC offset', '-4'],
  ])('is applied when %s holds %s', async (label, zone) => {
    expect(await readText(buildLines(label, zone).join('\n'), BERLIN)).toMatchObject({
      samples: [{ takenAt: '2025-07-14T13:00:00.000Z' }],
      usesTimeZone: false,
    });
  });

  it('gives each row the offset of its own zone and date', async () => {
    const lines = [
      'Time,BG,Time zone',
      '2025-01-14 09:00,101,America/New_York',
      '2025-07-14 09:00,101,America/New_York',
      '2025-07-16 09:00,101,Asia/Kolkata',
      '2025-07-18 09:00,101,3',
      '2025-07-20 09:00,101,',
    ];

    expect(await readField('takenAt', lines, BERLIN)).toEqual([
      '2025-01-14T14:00:00.000Z',
      '2025-07-14T13:00:00.000Z',
      '2025-07-16T03:30:00.000Z',
      '2025-07-18T06:00:00.000Z',
      '2025-07-20T07:00:00.000Z',
    ]);
  });

  it.each(['America/Atlantis', 'IST', '-300'])('skips a row with %s and shows it', async (zone) => {
    expect((await readText(buildLines('Time zone', zone).join('\n'))).skippedRows).toEqual({
      invalidTime: { count: 1, exampleCell: `2025-07-14 09:00 ${zone}` },
    });
  });

  it('is not applied once the user deselects it', async () => {
    const choices = { ...BERLIN, timeColumns: [0] };

    expect(await readField('takenAt', buildLines('Time zone', 'CEST'), choices)).toEqual([
      '2025-07-14T07:00:00.000Z',
    ]);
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
