import { expect, test } from '@playwright/test';

import { GLUCOSE_UNITS } from '@/domain/glucose';
import { buildReportHtml } from '@/features/report/pdf/reportHtml';
import { CONTENT_WIDTH } from '@/features/report/pdf/styles';
import { PDF_PAGE } from '@/services/device/pdfPage';

import {
  buildSampleReport,
  selectMeterReadings,
  varyMeals,
  varyReadings,
} from '../support/sampleReports';

const CONTENT_HEIGHT = Math.floor(((PDF_PAGE.height - 2 * PDF_PAGE.margin) * 96) / 72);

const DATA_SETS = {
  sample: { dayCount: 14 },
  dense: { dayCount: 14, transformMeals: varyMeals, transformReadings: varyReadings },
  '90-days': { dayCount: 90, transformMeals: varyMeals, transformReadings: varyReadings },
  sparse: { dayCount: 7, transformMeals: varyMeals, transformReadings: selectMeterReadings },
  'no-glucose': { dayCount: 7, transformMeals: varyMeals, transformReadings: () => [] },
  'no-meals': { dayCount: 3, transformMeals: () => [], transformReadings: varyReadings },
};

for (const [name, dataSet] of Object.entries(DATA_SETS)) {
  for (const unit of GLUCOSE_UNITS) {
    test(`the ${name} report in ${unit} fits its pages`, async ({ page }) => {
      await page.setViewportSize({ width: CONTENT_WIDTH, height: CONTENT_HEIGHT });
      await page.setContent(buildReportHtml(buildSampleReport({ ...dataSet, unit })));

      await page.pdf({
        path: `screenshots/reports/${name}.${unit.replace('/', '-')}.pdf`,
        format: 'A4',
      });

      const logBox = await page.getByRole('heading', { name: 'Day by day' }).boundingBox();
      expect(logBox.y).toBeLessThanOrEqual(CONTENT_HEIGHT);
      expect(await page.evaluate(() => document.body.scrollWidth)).toBe(CONTENT_WIDTH);
    });
  }
}
