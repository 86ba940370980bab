import {
  describeMeal,
  fillField,
  openSampleDiary,
  PASSWORD,
  pressButton,
  pressDialogButton,
  selectOption,
  signUp,
} from '../support/actions';
import { captureScreen, test } from '../support/screenshots';

test('first run', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('checkbox').waitFor();
  await captureScreen(page, 'disclaimer');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continue');
  await fillField(page, 'Email', 'name@example.com');
  await fillField(page, 'Password', 'short');
  await page.route('**/auth/signin', (route) => route.abort());
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-unreachable');
  await selectOption(page, 'Create account');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid');
  // A route that is never fulfilled keeps the request pending.
  await page.route('**/auth/signup', () => undefined);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-loading');
});

test('manual entry', async ({ page }) => {
  await signUp(page);
  await captureScreen(page, 'today-empty');
  await pressButton(page, 'Manual');
  await captureScreen(page, 'manual-empty');
  await fillField(page, 'Food name', 'rice');
  await captureScreen(page, 'manual-suggestions');
  await page.getByRole('button', { name: /^Use / }).first().click();
  await fillField(page, 'Portion weight', '150');
  await pressButton(page, 'Add food');
  await fillField(page, 'Food name', 'Chilli sauce');
  await fillField(page, 'Portion weight', '20');
  await fillField(page, 'Carbs per 100 g', '450');
  await captureScreen(page, 'manual-invalid');
  await page.getByRole('button', { name: 'Enter per serving' }).last().click();
  await fillField(page, 'Serving size', '15');
  await fillField(page, 'Carbs per serving', '6');
  await captureScreen(page, 'manual-per-serving');
});

test('review', async ({ page }) => {
  await signUp(page);
  await describeMeal(page, '180 g pasta with pesto and an orange');
  await page.getByText('Estimate – please verify').waitFor();
  await captureScreen(page, 'review');
  await pressButton(page, /portion assumed/);
  await captureScreen(page, 'review-item-assumed');
  await pressButton(page, 'Close');
  await pressButton(page, /pasta, .* source: AI/i);
  await captureScreen(page, 'review-item');
  await fillField(page, 'Portion weight', '9000');
  await captureScreen(page, 'review-item-invalid');
  await fillField(page, 'Portion weight', '150');
  await pressButton(page, 'Done');
  await pressButton(page, 'Set the total myself');
  await fillField(page, 'Total carbs', '80');
  await captureScreen(page, 'review-override');
  await pressButton(page, 'Done');
  await captureScreen(page, 'review-adjusted');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'review-discard');
  await pressDialogButton(page, 'Discard');
  await describeMeal(page, 'an apple and two zorblax');
  await page.getByText(/^Not counted/).waitFor();
  await captureScreen(page, 'review-incomplete');
  await pressButton(page, /^Apple, .* source: AI/);
  await pressButton(page, 'Delete this food');
  await captureScreen(page, 'review-empty');
  await page.getByLabel('Notes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-details');
  await pressButton(page, 'Add food');
  await fillField(page, 'Food name', 'bread');
  await captureScreen(page, 'review-add-food');
});

test('very long text', async ({ page }) => {
  await signUp(page);
  await pressButton(page, 'Manual');
  await fillField(
    page,
    'Food name',
    'Slow-roasted butternut squash and sage risotto with toasted hazelnuts and butter',
  );
  await fillField(page, 'Portion weight', '4999.5');
  await fillField(page, 'Carbs per 100 g', '99.9');
  await pressButton(page, 'Continue');
  await fillField(page, 'Notes', 'A long note about this meal. '.repeat(12));
  await page.getByLabel(/^Meal total/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-long-text');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Meals', exact: true }).waitFor();
  await captureScreen(page, 'today-long-text');
  await pressButton(page, /^Slow-roasted/);
  await captureScreen(page, 'meal-long-text');
});

test('filled diary', async ({ page }) => {
  await openSampleDiary(page);
  await page.getByText(/^Glucose · /).waitFor();
  await captureScreen(page, 'today');
  await pressButton(page, /^Pasta & Tomato sauce, /);
  await captureScreen(page, 'meal');
  await page.getByRole('button', { name: 'Delete meal' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'meal-earlier');
  await pressButton(page, 'Delete meal');
  await captureScreen(page, 'meal-delete');
  await page.goto('/meal?mealId=missing');
  await page.getByText('Meal not found').waitFor();
  await captureScreen(page, 'meal-not-found');
});

test('quick carbs', async ({ page }) => {
  await signUp(page);
  await pressButton(page, 'Quick carbs');
  await captureScreen(page, 'quick-carbs-empty');
  await selectOption(page, '15 g');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'quick-carbs');
});

test('error boundary', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('preferences', 'not JSON'));
  await page.goto('/');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'error');
});
