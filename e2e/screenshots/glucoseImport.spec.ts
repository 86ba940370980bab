import { buildGlucoseExport, EXPORT_LAYOUTS } from '../../dev/sample/sampleGlucoseExport';
import { fillField, pressButton, selectOption } from '../support/actions';
import { chooseFile, openImport } from '../support/glucoseImport';
import { captureScreen, test } from '../support/screenshots';

const END = new Date('2027-01-08T17:00:00Z');
const LONG_FILE_NAME =
  'Blood_sugar_diary_for_the_diabetes_clinic_appointment_in_January_final_version_2 (copy).csv';
const UNTIDY_SPREADSHEET = `Date and time of the finger-stick test;Blood glucose before the meal as shown on my meter;Notes
14/12/2026 07:30;5,6;
14/12/2026 07:30;5,6;
14/12/2026 12:10;forgot the meter at home so there is no result;
14/12/2026 18:45;LO;
the morning after;7,2;
15/12/2026 12:00;0,4;
15/12/2026 13:00;;Pizza
15/12/2026 15:00;14,9;
15/12/2062 19:00;8,1;`;

test('import of an export', async ({ page }) => {
  await openImport(page);
  await captureScreen(page, 'import-start');
  await pressButton(page, /^Export a CSV file/);
  await captureScreen(page, 'import-help');
  await pressButton(page, 'Done');

  const content = buildGlucoseExport(EXPORT_LAYOUTS.LibreView, 8614, END);
  await chooseFile(page, 'glucose.csv', content);
  await page.getByText('8,614 readings').waitFor();
  await captureScreen(page, 'import-preview');
  await pressButton(page, /^Value, /);
  await captureScreen(page, 'import-columns');
  await pressButton(page, 'Close');
  await pressButton(page, /^Time zone, /);
  await captureScreen(page, 'import-time-zone');
  await fillField(page, 'Country or city', 'aus');
  await captureScreen(page, 'import-time-zone-search');
  await pressButton(page, 'Close');
  await pressButton(page, 'Import');
  await page.getByText('8,614 imported').waitFor();
  await captureScreen(page, 'import-summary');
  await pressButton(page, 'Import more or undo');
  await chooseFile(page, 'glucose.csv', content);
  await page.getByText('Nothing new').waitFor();
  await captureScreen(page, 'import-nothing-new');
});

test('import of doubtful files', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, 'export.xlsx', 'PK\x03\x04');
  await captureScreen(page, 'import-refused');
  await chooseFile(page, 'log.csv', 'Time,Glucose\n04/03/2026 08:05,22\n05/03/2026 08:10,25');
  await captureScreen(page, 'import-ambiguous');
  await pressButton(page, 'Choose the unit');
  await selectOption(page, 'mmol/L');
  await captureScreen(page, 'import-unit');
  await pressButton(page, 'Done');
  await pressButton(page, 'Choose the date order');
  await captureScreen(page, 'import-date-order');
  await pressButton(page, 'Close');

  await chooseFile(page, LONG_FILE_NAME, UNTIDY_SPREADSHEET);
  await captureScreen(page, 'import-long-text');
  await page.getByText('Not a glucose reading').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-skipped-rows');
  await pressButton(page, 'Import');
  await page.getByText('3 imported').waitFor();
  await captureScreen(page, 'import-summary-skipped');
  await pressButton(page, 'Import more or undo');
  await captureScreen(page, 'import-earlier');
  await pressButton(page, /^Undo import of/);
  await captureScreen(page, 'import-undo');
});

test('interrupted import', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, 'glucose.csv', buildGlucoseExport(EXPORT_LAYOUTS.Clarity, 100_000, END));
  await pressButton(page, 'Import');
  // The import yields through timers, so a paused clock suspends it.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  await captureScreen(page, 'import-progress');
  await page.reload();
  await page.clock.resume();
  await page.getByText('import was interrupted').filter({ visible: true }).waitFor();
  await captureScreen(page, 'import-interrupted');
});
