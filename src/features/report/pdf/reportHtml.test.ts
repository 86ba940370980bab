import { buildTestItem, buildTestMeal } from '../../../../tests/support/builders';
import { buildReadingAt, buildSensorReadings } from '../../../../tests/support/glucose';
import { buildLowTreatment, buildTestReport } from '../../../../tests/support/reports';
import { buildReportHtml } from './reportHtml';

function buildHtml(content) {
  return buildReportHtml(buildTestReport(content));
}

/** Returns the text of the document, with one space in place of each run of tags. */
function buildText(content) {
  return buildHtml(content).replace(/(<[^>]*>|&nbsp;|\s)+/g, ' ');
}

describe('the day-by-day log', () => {
  it('shows the foods, both totals, and glucose before, at the peak and after 2 h', () => {
    const meals = [buildTestMeal({ overrideCarbsG: 50 })];
    const readings = buildSensorReadings(
      '2027-01-08T12:00',
      [90, 150, 198, 170, 144, 120, 100],
      30,
    );

    expect(buildText({ meals, readings, unit: 'mmol/L' })).toContain(
      '12:00 Lunch Rice 150 g (42) adjusted 42 g 50 g 5.0 11.0 8.0',
    );
  });

  it('marks the highest of sparse readings, and shows missing readings as dashes', () => {
    const text = buildText({ meals: [buildTestMeal()], readings: [buildReadingAt('13:00', 160)] });

    expect(text).toContain('42 g 42 g – (160) –');
  });

  it('shows no estimate for a low treatment, and LOW in place of the sensor limit', () => {
    const meals = [buildLowTreatment('2027-01-08T12:00')];
    const readings = [buildReadingAt('11:55', 40, { sensorLimitFlag: 'low' })];

    expect(buildText({ meals, readings })).toContain('12:00 Low treatment Quick carbs – 15 g LOW');
  });

  it('labels an assumed portion in milliliters', () => {
    const items = [buildTestItem({ name: 'Juice', portionUnit: 'ml', isPortionAssumed: true })];

    expect(buildText({ meals: [buildTestMeal({ items })] })).toContain('Juice about 150 ml');
  });

  it('omits the placeholder portion of a food with stated carbs', () => {
    const items = [buildTestItem({ hasStatedCarbs: true, isPortionAssumed: true })];

    expect(buildText({ meals: [buildTestMeal({ items })] })).toContain('Rice carbs stated (42)');
  });

  it('marks an incomplete, low-confidence total', () => {
    const meals = [buildTestMeal({ confidence: 'low', unrecognizedPhrases: ['kulfi'] })];

    expect(buildText({ meals })).toContain('incomplete low confidence Not counted: “kulfi”');
  });

  it('merges consecutive days without data', () => {
    expect(buildText({ meals: [buildTestMeal()] })).toContain(
      '2 Jan to 7 Jan 2027 no meals logged',
    );
  });

  it.each([
    ['food name', { items: [buildTestItem({ name: '<i>&' })] }],
    ['title', { customTitle: '<i>&' }],
    ['note', { notes: '<i>&' }],
    ['unrecognized phrase', { unrecognizedPhrases: ['<i>&'] }],
  ])('escapes markup in the %s', (_fieldName, fields) => {
    const html = buildHtml({ meals: [buildTestMeal(fields)] });

    expect(html).toContain('&lt;i&gt;&amp;');
    expect(html).not.toContain('<i>');
  });
});

describe('charts', () => {
  it.each([
    [5, 'Ambulatory glucose profile'],
    [4, 'Readings by time of day'],
  ])('draws %d days of sensor data as %j', (dayCount, expectedTitle) => {
    const readings = buildSensorReadings('2027-01-02T00:00', Array(dayCount * 96).fill(120), 15);

    expect(buildText({ readings })).toContain(expectedTitle);
  });

  it('breaks the sensor line at a gap', () => {
    const readings = ['2027-01-08T08:00', '2027-01-08T10:00'].flatMap((start) =>
      buildSensorReadings(start, [100, 110]),
    );

    expect(buildHtml({ readings })).toMatch(/class="trace" d="M[^M"]+M[^M"]+"/);
  });

  it('has finite coordinates when every total is 0 g', () => {
    expect(buildHtml({ meals: [buildTestMeal({ overrideCarbsG: 0 })] })).not.toMatch(
      /NaN|Infinity/,
    );
  });
});
