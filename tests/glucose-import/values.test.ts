import { buildHourlyLines, readField, readText } from '../support/glucoseImportReader';

function readCells(label, cells, choices = {}) {
  return readText(buildHourlyLines(label, cells).join('\n'), choices);
}

describe('values', () => {
  it.each([
    ['Glucose (mg/dL)', '54,0', 54],
    ['Glucose (mg/dL)', '1.2E+2', 120],
    ['GLUCOSE MMOL/L', '5.551', 100.0068],
    ['Glycémie (g/L)', '1,10', 110],
    ['Glucose', '25 mg/dl', 25],
    ['Glucose', '25mmol/L', 450.4],
  ])('reads %s %s as %d mg/dL', async (label, cell, expected) => {
    expect(await readField('valueMgDl', buildHourlyLines(label, [cell]))).toEqual([
      expect.closeTo(expected, 4),
    ]);
  });

  it.each(['12o', '120?', '-120', '120/80', '1,2,0', 'about 120', '#VALUE!', 'NaN', '70 kg'])(
    'skips %s',
    async (cell) => {
      const { skippedRows } = await readCells('Glucose (mg/dL)', ['101', cell]);

      expect(skippedRows).toEqual({ invalidValue: { count: 1, exampleCell: cell } });
    },
  );

  it('accepts 20 to 600 mg/dL inclusive', async () => {
    const lines = buildHourlyLines('Glucose (mg/dL)', ['0', '19.9', '20', '600', '601']);

    expect(await readField('valueMgDl', lines)).toEqual([20, 600]);
  });
});

describe('results beyond the range of the device', () => {
  it.each([
    ['Glucose (mg/dL)', 'LO', 40, 'low'],
    ['Glucose (mmol/L)', 'High', 400, 'high'],
    ['Glucose (mmol/L)', 'Glycémie basse', 40, 'low'],
    ['Glucose (mmol/L)', 'Glycémie élevée', 400, 'high'],
    ['Glucose (mmol/L)', 'Nivel bajo', 40, 'low'],
    ['Glucose (mmol/L)', 'Lågt', 40, 'low'],
    ['Glucose (mmol/L)', 'Høj', 400, 'high'],
    ['Glucose (mg/dL)', '< 50', 50, 'low'],
    ['Meter glucose (mg/dL)', 'HI', 600, 'high'],
    ['Historic Glucose mg/dL', 'HI', 500, 'high'],
    ['CGM Glucose Value (mmol/l);Serial Number', '0.1;A1', 40, 'low'],
    ['CGM Glucose Value (mg/dl);Serial Number', '1,0;A1', 40, 'low'],
    ['CGM Glucose Value (mg/dl);Serial Number', '2001,0;A1', 400, 'high'],
    [
      'BG Reading (mg/dL);Sensor Glucose (mg/dL);ISIG Value;Sensor Exception',
      ';;;SENSOR_READING_LOW',
      40,
      'low',
    ],
  ])('keeps %s %s at %d mg/dL', async (label, cell, valueMgDl, sensorLimitFlag) => {
    expect((await readCells(label, [cell])).samples).toMatchObject([
      { valueMgDl, sensorLimitFlag },
    ]);
  });
});

describe('units', () => {
  it.each([
    [['5.6', '11', '22.2'], 'mmol/L'],
    [['101', '212', '61', '140', '9'], 'mg/dL'],
  ])('takes %j without a stated unit as %s', async (cells, expected) => {
    expect((await readCells('Glucose', cells)).units).toEqual([expected]);
  });

  it.each([
    ['both units fit', 'Glucose', ['22', '25', '31']],
    ['the scales are mixed', 'Glucose', ['5.6', '101', '7.2', '140']],
    ['the values could be g/L', 'Glucose', ['1.2', '1.6', '2.1']],
    ['the values contradict mg/dL', 'Glucose (mg/dL)', ['5.6', '22.2']],
    ['the values contradict mmol/L', 'Glucose (mmol/L)', ['101', '140', '30']],
  ])('is required when %s', async (_condition, label, cells) => {
    expect((await readCells(label, cells)).requiredChoices).toEqual(['unit']);
  });

  it('follows the choice', async () => {
    const lines = buildHourlyLines('Glucose', ['25']);

    expect(await readField('valueMgDl', lines, { unit: 'mmol/L' })).toEqual([450.4]);
  });

  it('reads each row in its own unit, and no row in the unit of another quantity', async () => {
    const lines = buildHourlyLines('Value;Unit', ['25;mg/dL', '25;mmol/L', '70;kg']);

    expect(await readField('valueMgDl', lines)).toEqual([25, 450.4]);
  });

  it('does not take a column of insulin units for the glucose unit', async () => {
    const lines = buildHourlyLines('Glucose;Units', ['101;4', '140;6']);

    expect(await readField('valueMgDl', lines)).toEqual([101, 140]);
  });
});

describe('the device kind of a file that states none', () => {
  it.each([
    [5, 'sensor'],
    [240, 'meter'],
  ])('with a reading every %d minutes is %s', async (intervalMinutes, expected) => {
    const rows = Array.from(
      { length: 8 },
      (_, index) => `${1741980600 + index * intervalMinutes * 60},101`,
    );

    expect(await readField('deviceKind', ['Time,Glucose', ...rows])).toEqual(
      Array(8).fill(expected),
    );
  });
});
