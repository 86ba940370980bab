import { buildTestMeal } from '../../../tests/support/builders';
import { buildReadingAt, buildSensorReadings } from '../../../tests/support/glucose';
import { buildLowTreatment, buildTestReport } from '../../../tests/support/reports';
import { buildReportSummary } from './reportSummary';

function buildLines(content) {
  return buildReportSummary(buildTestReport(content)).split('\n');
}

describe('carb figures', () => {
  const meals = [
    buildTestMeal({ eatenAt: '2027-01-05T12:00', unrecognizedPhrases: ['kulfi'] }),
    buildTestMeal({ eatenAt: '2027-01-07T12:00', overrideCarbsG: 63 }),
    buildLowTreatment('2027-01-07T14:00'),
    buildTestMeal({ eatenAt: '2027-01-08T12:00' }),
  ];

  it.each([
    'Days logged: 3 (of 7 days)',
    'Carbs a day: 60 g (2 full days)',
    'Meals: 3 (snacks included)',
    'Low treatments: 1 (15 g in all)',
    'Lunch: 49 g (3 entries)',
    'Low treatment: 15 g (1 entry)',
    'Tuesday 5 January: 42 g in 1 meal · 1 incomplete',
    'Wednesday 6 January: no meals logged',
    'Thursday 7 January: 63 g in 1 meal + 15 g in 1 low treatment · 1 adjusted',
    'Carbs a day leaves out unlogged and unfinished days, and includes 7.5 g of low treatments.',
  ])('has the line %j', (expectedLine) => {
    expect(buildLines({ meals })).toContain(expectedLine);
  });

  it('gives no average when only today is logged', () => {
    expect(buildLines({ meals: [buildTestMeal()] })).toContain('Carbs a day: – (no full day)');
  });
});

describe('glucose figures', () => {
  const twoWeeksOfReadings = buildSensorReadings('2026-12-26T00:00', Array(1300).fill(154), 15);

  it('gives the GMI for 14 days of sensor data', () => {
    expect(buildLines({ readings: twoWeeksOfReadings, dayCount: 14 })).toContain(
      'Glucose management indicator (GMI): 7.0% (not a laboratory HbA1c)',
    );
  });

  it('says why 7 days have no GMI', () => {
    expect(buildLines({ readings: twoWeeksOfReadings })).toContain(
      'Glucose management indicator (GMI): – (needs 14 days with 70% sensor coverage)',
    );
  });

  it('gives shares of readings, not of time, for sparse data', () => {
    const lines = buildLines({
      readings: [buildReadingAt('08:00', 100), buildReadingAt('12:00', 200)],
    });

    expect(lines).toContain('% OF 2 READINGS');
    expect(lines).not.toContain('TIME IN RANGE');
  });

  it.each([
    ['mg/dL', ['above 250', '181–250', '70–180', '54–69', 'below 54']],
    ['mmol/L', ['above 13.9', '10.1–13.9', '3.9–10.0', '3.0–3.8', 'below 3.0']],
  ])('states the band limits in %s', (unit, expectedLimits) => {
    const lines = buildLines({ readings: [buildReadingAt('08:00', 100)], unit });

    const limits = lines.flatMap((line) => line.match(`\\((.+) ${unit}\\):`)?.[1] ?? []);

    expect(limits).toEqual(expectedLimits);
  });

  it('counts the readings beyond the range of the device', () => {
    const readings = [buildReadingAt('08:00', 40, { sensorLimitFlag: 'low' })];

    expect(buildLines({ readings })).toContainEqual(expect.stringMatching(/^1 LOW reading: /));
  });

  it('says that sensor figures leave out meter readings', () => {
    const readings = [...twoWeeksOfReadings, buildReadingAt('17:00', 300)];

    expect(buildLines({ readings })).toContain(
      'The glucose figures use sensor data and leave out 1 meter reading.',
    );
  });
});

it('names both UTC offsets of a period with a clock change', () => {
  expect(buildLines({ dayCount: 90 })).toContain('90 days · local time (UTC+02:00, UTC+01:00)');
});
