import {
  describeMeal,
  fillField,
  openSampleDiary,
  pressButton,
  pressDialogButton,
  selectOption,
  signUp,
} from '../support/actions';
import { addReading, getGlucoseChart } from '../support/glucose';
import { chooseFile } from '../support/glucoseImport';
import { captureScreen, test } from '../support/screenshots';

async function scrollToMealGlucose(page) {
  await page
    .getByText(/^Glucose around this meal/)
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
}

async function logMeal(page, description, timeOfDay) {
  await describeMeal(page, description);
  await fillField(page, 'Meal time', `2027-01-08T${timeOfDay}`);
  await pressButton(page, 'Save');
}

/** A sensor day that passes both sensor limits and has a gap of two hours. */
function buildVolatileDayCsv() {
  const rows = Array.from({ length: 208 }, (_value, index) => {
    const time = new Date(Date.UTC(2027, 0, 8, 0, index * 5)).toISOString();
    const value = Math.round(
      128 * Math.exp(-1.15 * Math.sin(index / 34) + 0.14 * Math.sin(index / 6)),
    );
    return `${time},${(value < 40 && 'Low') || (value > 400 && 'High') || value}`;
  });
  return ['Time,Glucose (mg/dL)', ...rows.slice(0, 84), ...rows.slice(108)].join('\n');
}

test('typed readings', async ({ page }) => {
  await signUp(page);
  await logMeal(page, '200 g pasta', '12:40');
  await pressButton(page, / g carbs, 12:40/);
  await captureScreen(page, 'meal-glucose-none');
  await pressButton(page, /^No readings/);
  await captureScreen(page, 'glucose-empty');

  await pressButton(page, 'Add reading');
  await captureScreen(page, 'reading-add');
  await fillField(page, 'Glucose value', '120');
  await fillField(page, 'Reading time', '2027-01-08T22:00');
  await pressButton(page, 'Save');
  await captureScreen(page, 'reading-invalid');
  await selectOption(page, 'mg/dL');
  await fillField(page, 'Glucose value', '21');
  await fillField(page, 'Reading time', '2027-01-05T08:00');
  await pressButton(page, 'Save');
  await captureScreen(page, 'reading-unit-question');
  await pressDialogButton(page, 'Save 21 mmol/L');

  await page.getByText('of 1 reading').waitFor();
  await pressButton(page, 'Next day');
  await captureScreen(page, 'glucose-empty-day');
  await addReading(page, '5.8', '2027-01-08T12:30');
  await addReading(page, '10.9', '2027-01-08T14:45');
  await page.getByText('of 2 readings').waitFor();
  await captureScreen(page, 'glucose-sparse');
  await pressButton(page, /^10.9 mmol/);
  await captureScreen(page, 'reading-edit');

  await page.goto('/');
  await page.getByText(/^Glucose · 14:45/).waitFor();
  await captureScreen(page, 'today-glucose-stale');
  await pressButton(page, / g carbs, 12:40/);
  await scrollToMealGlucose(page);
  await captureScreen(page, 'meal-glucose-sparse');
});

test('sensor readings', async ({ page }) => {
  await openSampleDiary(page);
  await pressButton(page, /^Glucose/);
  await captureScreen(page, 'glucose');
  await pressButton(page, 'Previous day');
  await page.getByText('288 readings').waitFor();
  await captureScreen(page, 'glucose-full-day');
  await getGlucoseChart(page).hover();
  await page.mouse.down();
  await captureScreen(page, 'glucose-touched');
  await page.mouse.up();
  await pressButton(page, /choose a day$/);
  await captureScreen(page, 'glucose-choose-day');

  await page.goto('/');
  await pressButton(page, /^Pasta & Tomato sauce, .*Lunch$/);
  await scrollToMealGlucose(page);
  await captureScreen(page, 'meal-glucose');
  await pressButton(page, 'Show all 49 readings');
  await captureScreen(page, 'meal-glucose-expanded');
});

test('sensor limits, a gap and close meals', async ({ page }) => {
  await signUp(page);
  await logMeal(page, 'a glass of orange juice', '04:10');
  await logMeal(page, '300 g pasta', '12:00');
  await logMeal(page, 'a can of cola', '12:10');
  await logMeal(page, 'an apple', '13:30');
  await pressButton(page, /^Glucose/);
  await pressButton(page, 'Import CSV');
  await chooseFile(page, 'sensor.csv', buildVolatileDayCsv());
  await pressButton(page, 'Import');
  await pressButton(page, 'View readings');
  await addReading(page, '6.4', '2027-01-08T08:00');
  await page.getByText('185 readings').waitFor();
  await captureScreen(page, 'glucose-limits');

  await page.goto('/');
  await pressButton(page, / g carbs, 12:00/);
  await scrollToMealGlucose(page);
  await captureScreen(page, 'meal-glucose-limits');
});
