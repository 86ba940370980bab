import fc from 'fast-check';

import { buildTestItem, buildTestMeal, buildTestReading } from '../../../tests/support/builders';
import { buildLowTreatment, buildTestReport, parseCsvRows } from '../../../tests/support/reports';
import { buildReportCsv } from './reportCsv';

function buildRows(content, recordType) {
  return parseCsvRows(buildReportCsv(buildTestReport(content))).filter(
    (row) => row.record_type === recordType,
  );
}

const NOON_CELLS = { date: '2027-01-08', time: '12:00:00', utc_offset: 'UTC+01:00' };

describe('meal rows', () => {
  it('has the estimated and the final carbs of an adjusted meal', () => {
    const meals = [buildTestMeal({ overrideCarbsG: 50 })];

    expect(buildRows({ meals }, 'meal')).toEqual([
      {
        record_type: 'meal',
        ...NOON_CELLS,
        meal_number: '1',
        meal_type: 'lunch',
        name: 'Rice',
        final_carbs_g: '50',
        estimated_carbs_g: '42',
        confidence: 'Your figures',
        flags: 'adjusted',
        source: 'manual',
      },
    ]);
  });

  it('keeps an override of 0', () => {
    const meals = [buildTestMeal({ overrideCarbsG: 0 })];

    expect(buildRows({ meals }, 'meal')).toMatchObject([{ final_carbs_g: '0' }]);
  });

  it('flags an incomplete total and names what it leaves out', () => {
    const meals = [buildTestMeal({ confidence: 'low', unrecognizedPhrases: ['kulfi'] })];

    expect(buildRows({ meals }, 'meal')).toMatchObject([
      { flags: 'incomplete, low confidence', notes: 'Not counted: “kulfi”' },
    ]);
  });

  it('leaves the estimate empty for a meal without items', () => {
    const [row] = buildRows({ meals: [buildTestMeal({ items: [], overrideCarbsG: 20 })] }, 'meal');

    expect(row).not.toHaveProperty('estimated_carbs_g');
  });

  it('gives a low treatment its own record type', () => {
    const meals = [buildTestMeal(), buildLowTreatment('2027-01-08T15:00')];

    expect(buildRows({ meals }, 'low_treatment')).toMatchObject([{ final_carbs_g: '15' }]);
    expect(buildRows({ meals }, 'meal')).toHaveLength(1);
  });

  it('omits the placeholder portion and density of a food with stated carbs', () => {
    const items = [buildTestItem({ hasStatedCarbs: true, isPortionAssumed: true })];

    expect(buildRows({ meals: [buildTestMeal({ items })] }, 'food')).toEqual([
      {
        record_type: 'food',
        ...NOON_CELLS,
        meal_number: '1',
        meal_type: 'lunch',
        name: 'Rice',
        food_carbs_g: '42',
        flags: 'carbs stated',
        source: 'user',
      },
    ]);
  });

  it('labels an assumed portion in milliliters', () => {
    const item = buildTestItem({
      name: 'Cola',
      portionG: 330,
      carbsPer100G: 10.6,
      portionUnit: 'ml',
      isPortionAssumed: true,
    });

    expect(buildRows({ meals: [buildTestMeal({ items: [item] })] }, 'food')).toMatchObject([
      {
        meal_number: '1',
        name: 'Cola',
        portion: '330',
        portion_unit: 'ml',
        carbs_g_per_100: '10.6',
        food_carbs_g: '35',
        flags: 'portion assumed',
      },
    ]);
  });
});

describe('glucose rows', () => {
  it('has a reading in both units', () => {
    const readings = [buildTestReading({ valueMgDl: 99.088 })];

    expect(buildRows({ readings }, 'glucose')).toEqual([
      {
        record_type: 'glucose',
        ...NOON_CELLS,
        glucose_mg_dl: '99',
        glucose_mmol_l: '5.5',
        source: 'meter',
      },
    ]);
  });

  it('flags a reading beyond the range of the sensor', () => {
    const readings = [buildTestReading({ valueMgDl: 40, sensorLimitFlag: 'low' })];

    expect(buildRows({ readings }, 'glucose')).toMatchObject([
      { glucose_mg_dl: '40', flags: 'LOW' },
    ]);
  });

  it('distinguishes the repeated hour at the end of daylight saving', () => {
    const readings = ['2026-10-25T00:30Z', '2026-10-25T01:30Z'].map((takenAt) =>
      buildTestReading({ takenAt }),
    );

    expect(buildRows({ readings, dayCount: 90 }, 'glucose')).toMatchObject([
      { time: '02:30:00', utc_offset: 'UTC+02:00' },
      { time: '02:30:00', utc_offset: 'UTC+01:00' },
    ]);
  });

  it('has a date, time and offset that give back any instant', () => {
    const epochSeconds = fc.integer({
      min: Date.parse('2026-01-09') / 1000,
      max: Date.parse('2027-01-08') / 1000,
    });
    const property = fc.property(epochSeconds, (seconds) => {
      const readings = [buildTestReading({ takenAt: seconds * 1000 })];

      const [row] = buildRows({ readings, dayCount: 366 }, 'glucose');

      expect(Date.parse(`${row.date}T${row.time}${row.utc_offset.slice(3)}`)).toBe(seconds * 1000);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('free text', () => {
  const anyText = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...',;"\'=+-@ \t\r\n'),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
  });

  function roundTripText(text) {
    const meals = [buildTestMeal({ notes: text, items: [buildTestItem({ name: text })] })];
    return [buildRows({ meals }, 'meal')[0].notes, buildRows({ meals }, 'food')[0].name];
  }

  it.each([
    ['=1+1', "'=1+1"],
    ['=1+\n1', "'=1+\n1"],
    ['1/2', "'1/2"],
    ['007', "'007"],
    ['7 Up', '7 Up'],
    ['<b>', '<b>'],
    ['Half, "maybe"\nless', 'Half, "maybe"\nless'],
  ])('writes %j as %j', (text, expected) => {
    expect(roundTripText(text)).toEqual([expected, expected]);
  });

  it.each(['Rice; beans', 'Rice\tbeans', 'a;=1+1;'])('quotes the name %j', (name) => {
    const meals = [buildTestMeal({ items: [buildTestItem({ name })] })];

    expect(buildReportCsv(buildTestReport({ meals }))).toContain(`,lunch,"${name}",42,`);
  });

  it('keeps any text that starts with a letter unchanged', () => {
    const property = fc.property(anyText, (suffix) => {
      expect(roundTripText(`a${suffix}`)).toEqual([`a${suffix}`, `a${suffix}`]);
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('prefixes any formula with an apostrophe', () => {
    const property = fc.property(
      fc.stringMatching(/^[ \n]?[=+\-@]$/),
      anyText,
      (prefix, suffix) => {
        const expected = `'${prefix}${suffix}`;

        expect(roundTripText(prefix + suffix)).toEqual([expected, expected]);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
