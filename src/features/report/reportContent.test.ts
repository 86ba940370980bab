import { FULL_DISCLAIMER } from '@/domain/disclaimer';

import { buildTestItem, buildTestMeal, buildTestReading } from '../../../tests/support/builders';
import { buildTestReport } from '../../../tests/support/reports';
import { buildReportHtml } from './pdf/reportHtml';
import { selectSections } from './report';
import { buildReportCsv } from './reportCsv';
import { buildReportSummary } from './reportSummary';

describe.each([
  ['PDF', buildReportHtml],
  ['CSV', buildReportCsv],
  ['text summary', buildReportSummary],
])('the %s', (_formatName, buildFile) => {
  const meals = [buildTestMeal()];
  const readings = [buildTestReading()];

  it('carries the disclaimer', () => {
    expect(buildFile(buildTestReport({ readings }))).toContain(
      `Estimate – please verify. ${FULL_DISCLAIMER}`,
    );
  });

  it('holds no identifier', () => {
    const identifiers = { id: 'private-row', userId: 'private-user' };
    const report = buildTestReport({
      meals: [buildTestMeal({ ...identifiers, photoUri: 'accounts/private-user/photo.jpg' })],
      readings: [buildTestReading(identifiers)],
    });

    expect(buildFile(report)).not.toContain('private');
  });

  it.each([
    ['a scanned product', { source: 'product', barcode: '12345670' }, true],
    ['an edited product', { source: 'user', barcode: '12345670', edited: true }, true],
    ['a typed label', { source: 'user', barcode: '12345670' }, false],
  ])('decides the Open Food Facts credit for %s', (_description, fields, isCredited) => {
    const report = buildTestReport({ meals: [buildTestMeal({ items: [buildTestItem(fields)] })] });

    expect(/Open Food Facts \(https:.+ODbL/.test(buildFile(report))).toBe(isCredited);
  });

  it.each([
    ['meals', { carbs: false, glucose: true }, { readings }],
    ['readings', { carbs: true, glucose: false }, { meals }],
  ])('does not depend on %s that are left out', (_noun, included, remainingContent) => {
    const expected = buildFile(selectSections(buildTestReport(remainingContent), included));

    expect(buildFile(selectSections(buildTestReport({ meals, readings }), included))).toBe(
      expected,
    );
  });
});
