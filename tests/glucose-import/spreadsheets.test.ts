import { buildHourlyLines, readField, readText } from '../support/glucoseImportReader';

describe('one value column', () => {
  it.each([
    ['Test;Result (mg/dL)', ['Glucose;101', 'Ketones;40', 'Fasting;140']],
    ['Type;Value', ['Glucose;101', 'Pressure;120', 'Bedtime insulin;44', 'Before insulin;140']],
    ['Measurement;Value', ['BG;101', 'SpO2;98', 'Morning weight;80', 'BG;140']],
    ['Art;Wert', ['Blutzucker;101', 'Gewicht;80', 'Blutzucker;140']],
  ])('leaves out the other quantities in %s', async (labels, cells) => {
    expect(await readField('valueMgDl', buildHourlyLines(labels, cells))).toEqual([101, 140]);
  });

  it.each([
    ['Type;Value', ['Breakfast;101', 'Bedtime;140']],
    ['Category;Reading', ['Normal;101', 'High;140']],
  ])('keeps every row when %s names no quantity', async (labels, cells) => {
    expect(await readField('valueMgDl', buildHourlyLines(labels, cells))).toEqual([101, 140]);
  });
});

describe('several columns that mention glucose', () => {
  it.each([
    ['Reading;Glucose tablets', ['65;4', '190;']],
    ['Reading;Glucose level', ['65;Low', '190;High']],
    ['mmol/L;mg/dL', ['3.6;65', ';190']],
  ])('reads only the measurements in %s', async (labels, cells) => {
    expect(await readField('valueMgDl', buildHourlyLines(labels, cells))).toEqual([65, 190]);
  });

  it.each([
    ['sugars could be a nutrient', 'Time,Carbs,Sugars,Reading\n2025-03-14 07:30,60,45,101'],
    [
      'each value has its own time',
      'Date,Breakfast time,Breakfast BG,Lunch time,Lunch BG\n2025-03-14,07:30,101,,\n2025-03-15,07:30,,12:30,140',
    ],
  ])('asks for the column when %s', async (_condition, text) => {
    expect((await readText(text)).requiredChoices).toEqual(['valueColumns']);
  });

  it('follows a column that has moved in a later header', async () => {
    const lines = [
      'Time,BG,Carbs',
      '2025-03-14 07:30,101,45',
      'Time,Carbs,BG',
      '2025-04-14 07:30,60,140',
    ];

    expect(await readField('valueMgDl', lines)).toEqual([101, 140]);
  });
});

describe('an empty date cell', () => {
  const readTimes = (rows) =>
    readField('takenAt', ['Date,Time,BG', ...rows.map((row) => `${row},101`)]);

  it('continues the day above when each date is written once', async () => {
    expect(await readTimes(['2025-03-14,07:30', ',12:30', '2025-03-15,07:00', ',19:30'])).toEqual([
      '2025-03-14T07:30:00.000Z',
      '2025-03-14T12:30:00.000Z',
      '2025-03-15T07:00:00.000Z',
      '2025-03-15T19:30:00.000Z',
    ]);
  });

  it('is skipped once the time steps back', async () => {
    expect(await readTimes(['2025-03-14,19:30', ',02:00', ',21:00'])).toEqual([
      '2025-03-14T19:30:00.000Z',
    ]);
  });

  it('is skipped when the other rows repeat their dates', async () => {
    expect(await readTimes(['2025-03-14,07:30', '2025-03-14,12:30', ',19:30', ',21:00'])).toEqual([
      '2025-03-14T07:30:00.000Z',
      '2025-03-14T12:30:00.000Z',
    ]);
  });
});

it('does not fall back to midnight when the time column is unreadable', async () => {
  const result = await readText('Date,Time,BG\n2025-03-14 00:00:00,0.3125,101');

  expect(result.requiredChoices).toEqual(['timeColumns']);
});

it.each(['NA', 'n/a', '-'])('counts %s as an empty value', async (cell) => {
  const { skippedRows } = await readText(buildHourlyLines('BG', ['101', cell]).join('\n'));

  expect(skippedRows).toEqual({ notGlucose: { count: 1 } });
});

it('reports a glucose value with a misspelled unit as unreadable', async () => {
  const lines = buildHourlyLines('Glucose;Unit', ['101;mg/dL', '140;mg/dk']);

  expect((await readText(lines.join('\n'))).skippedRows).toEqual({
    invalidValue: { count: 1, exampleCell: '140' },
  });
});
