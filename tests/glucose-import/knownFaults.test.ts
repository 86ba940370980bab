import { buildHourlyLines, loadSample, readField, readText } from '../support/glucoseImportReader';

describe('faults reported in other apps', () => {
  it('reads 11,8 mmol/L as 11.8, not 118', async () => {
    const lines = ['Time,Glucose (mmol/L)', '2025-03-14 07:30,"11,8"'];

    expect(await readField('valueMgDl', lines)).toEqual([expect.closeTo(212.5888, 4)]);
  });

  it('reads a day-first date with a 12-hour time', async () => {
    const lines = ['Time,Glucose (mg/dL)', '20-12-2021 11:15 PM,101'];

    expect(await readField('takenAt', lines)).toEqual(['2021-12-20T23:15:00.000Z']);
  });

  it.each([
    ['the header', 'Glucose mgdl', '25'],
    ['a unit column', 'Glucose;Unit', '25;mgdl'],
  ])('reads the unit spelled mgdl in %s', async (_location, label, cell) => {
    expect(await readField('valueMgDl', buildHourlyLines(label, [cell]))).toEqual([25]);
  });

  it('skips the sensor error codes 9 and 10', async () => {
    const lines = [
      '"2025-10-05T21:50:29.000Z",1759701029000,9,"NOT COMPUTABLE","dexcom"',
      '"2025-10-05T21:45:29.000Z",1759700729000,10,"NOT COMPUTABLE","dexcom"',
      '"2025-10-05T21:40:29.000Z",1759700429000,151,"Flat","dexcom"',
    ];

    expect(await readField('valueMgDl', lines)).toEqual([151]);
  });

  it('gives January and July readings their own UTC offsets', async () => {
    const lines = ['Time,Glucose (mg/dL)', '2025-01-15 12:00,100', '2025-07-15 12:00,110'];

    expect(await readField('takenAt', lines, { timeZone: 'Europe/Berlin' })).toEqual([
      '2025-01-15T11:00:00.000Z',
      '2025-07-15T10:00:00.000Z',
    ]);
  });

  it('keeps a row whole when its note has a line break', async () => {
    const text = 'Time,Note,Glucose (mg/dL)\n2025-03-14 07:30,"See\n2025-03-13 07:30,x,300\n",101';

    const { samples, skippedRows } = await readText(text);

    expect(samples).toMatchObject([{ takenAt: '2025-03-14T07:30:00.000Z', valueMgDl: 101 }]);
    expect(skippedRows).toEqual({});
  });

  it.each(['', '2025-03-18T06:00:00'])(
    'ignores an alert threshold with time "%s"',
    async (time) => {
      const [header] = loadSample('dexcom_clarity_us_mg_dl.csv').split('\r\n');
      const lines = [
        header,
        `1,${time},Alert,High,,,android G6,250,,,,,`,
        '2,2025-03-18T06:02:11,EGV,,,,android G6,71,,,,,7800,800000',
      ];

      expect(await readField('valueMgDl', lines)).toEqual([71]);
    },
  );
});
