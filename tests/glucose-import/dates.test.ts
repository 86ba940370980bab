import { readField, readText } from '../support/glucoseImportReader';

function buildLines(timeLabel, cells) {
  return [`${timeLabel};Glucose (mg/dL)`, ...cells.map((cell) => `${cell};101`)];
}

describe('date and time spellings', () => {
  it.each([
    '2025-03-14T19:30',
    '2025/3/14 19:30:00.000',
    '14.03.2025 19:30 Uhr',
    '14. 3. 2025 19.30.00',
    '14/03/2025 19h30',
    '3/14/2025 7:30 PM',
    '3/14/2025, 7:30\u202fp.m.',
    '14-Mar-25 19:30',
    'Fri, 14th March 2025 at 7.30pm',
    'March 14, 2025 7:30:00 PM',
    'Mar 14, 2025 at 7:30\u202fPM',
    '14. März 2025 19:30',
    '14 de mar. de 2025 19:30',
    '2025/3/14 下午 07:30',
    '2025/03/14 07:30 午後',
    '19:30 14/03/2025',
    '2025年3月14日 19:30',
    '2025-03-15T01:00:00+05:30',
    '2025-03-14 15:30:00 -0400',
    '2025-03-14 19:30 UTC',
    '1741980600',
    '1741980600000',
    '45730.8125',
  ])('reads %s', async (cell) => {
    expect(await readField('takenAt', buildLines('Time', [cell]))).toEqual([
      '2025-03-14T19:30:00.000Z',
    ]);
  });

  it.each([
    ['Date;Time', '2025-03-14 00:00:00;19:30'],
    ['Date;Time', '14.03.2025;19.30'],
    ['Date;Time', '2025-03-14;1930'],
    ['Date;Time', '2025-03-14 00:00:00;1899-12-30 19:30:00'],
    ['Date;Time', '3/14/2025;1/1/00 19:30'],
    ['Giorno;Orario', '14/03/2025;19.30'],
    ['Päivämäärä;Kellonaika', '14.3.2025;19.30.00'],
    ['Date;Time;AM/PM', '3/14/2025;7:30;PM'],
    ['Date;Time;Duration', '2025-03-14;19:30;00:20:00'],
    ['Date;Time;Timezone', 'Mar 14, 2025;9:30:00 PM;GMT+02:00'],
    ['Timestamp;Date;Time', '2025-03-15 09:00;2025-03-14;19:30'],
    ['Date;Time;Date (UTC);Time (UTC)', '2025-03-15;04:30;2025-03-14;19:30'],
    ['Time (UTC+1)', '2025-03-14 20:30'],
    ['Uploaded at;Taken at', '2025-03-20T08:00Z;2025-03-14 19:30'],
  ])('reads the columns %s with %s', async (labels, cells) => {
    expect(await readField('takenAt', buildLines(labels, [cells]))).toEqual([
      '2025-03-14T19:30:00.000Z',
    ]);
  });

  it.each([
    '2025-02-30 10:00',
    '2025-03-14 25:00',
    '2025-03-14 13:00 AM',
    '2025-03-14 10:00 IST',
    '2025-03-14',
    'yesterday',
  ])('skips %s and shows it as an example', async (cell) => {
    const result = await readText(buildLines('Time', ['2025-03-14 07:30', cell]).join('\n'));

    expect(result.skippedRows).toEqual({ invalidTime: { count: 1, exampleCell: cell } });
  });

  it('skips a future reading with its own reason', async () => {
    const lines = buildLines('Time', ['2027-01-08 16:25', '2027-01-08 16:26', '2099-01-01 10:00']);

    expect((await readText(lines.join('\n'))).skippedRows).toEqual({ future: { count: 2 } });
  });
});

describe('date order', () => {
  it('is decided by a date at the end of the file', async () => {
    const cells = [...Array(5000).fill('03/04/2025 08:00'), '03/13/2025 08:00'];

    expect(await readField('takenAt', buildLines('Time', cells))).toEqual([
      '2025-03-04T08:00:00.000Z',
      '2025-03-13T08:00:00.000Z',
    ]);
  });

  it.each([
    ['both orders fit', ['03/04/2025 08:00', '03/05/2025 08:00']],
    ['the rows disagree', ['13/04/2025 08:00', '04/14/2025 08:00']],
    ['the year could come first', ['25-03-14 08:00', '25-03-15 08:00']],
    ['the year of a single day could come first', ['25-03-14 08:00', '25-03-14 09:00']],
    ['only a leap day makes year first longer', ['24-02-14 08:00', '24-03-14 08:00']],
  ])('is required when %s', async (_condition, cells) => {
    const result = await readText(buildLines('Time', cells).join('\n'));

    expect(result.requiredChoices).toEqual(['dateOrder']);
  });

  it.each([
    ['day-first', '2025-04-03T08:00:00.000Z'],
    ['month-first', '2025-03-04T08:00:00.000Z'],
  ])('follows the choice %s', async (dateOrder, expected) => {
    const lines = buildLines('Time', ['03/04/2025 08:00']);

    expect(await readField('takenAt', lines, { dateOrder })).toEqual([expected]);
  });

  it.each([
    ['25-03-14', 'year-first', '2025-03-14'],
    ['25-03-14', 'day-first', '2014-03-25'],
    ['10/10/25', 'month-first', '2025-10-10'],
    ['3/14/25', undefined, '2025-03-14'],
    ['25-03-25', undefined, '2025-03-25'],
  ])('reads the single day %s with the choice %s as %s', async (date, dateOrder, expected) => {
    const lines = buildLines('Time', [`${date} 08:00`]);

    expect(await readField('takenAt', lines, { dateOrder })).toEqual([`${expected}T08:00:00.000Z`]);
  });

  it('ignores a choice that the file contradicts', async () => {
    const lines = buildLines('Time', ['03/04/2025 08:00', '13/04/2025 08:00']);

    const [firstTime] = await readField('takenAt', lines, { dateOrder: 'month-first' });

    expect(firstTime).toBe('2025-04-03T08:00:00.000Z');
  });

  it('is day first in the dotted dates of a known product', async () => {
    const lines = ['DAY;TIME;UDT_CGMS;BG_LEVEL', '03.04.2025;08:00;101;'];

    expect(await readField('takenAt', lines)).toEqual(['2025-04-03T08:00:00.000Z']);
  });
});
