import { screen } from '@testing-library/react-native';

import { listDrafts } from '@/db/mealRepository';

import { changePortion, goBack, pressButton } from '../support/actions';
import { buildTestMeal, buildTestReading } from '../support/builders';
import { launchSignedIn } from '../support/renderApp';

const USUAL_MEAL_CHIP = /^Log Rice again/;

function buildRepeatedMeals(time, fields) {
  return ['2027-01-06', '2027-01-07'].map((day) =>
    buildTestMeal({ eatenAt: `${day}T${time}`, ...fields }),
  );
}

it('saves a usual meal in 2 taps from Today, offline', async () => {
  await launchSignedIn({ meals: buildRepeatedMeals('18:00'), scenarios: { network: 'offline' } });

  await pressButton(USUAL_MEAL_CHIP);
  await pressButton('Save');

  expect(await screen.findByLabelText('Carbs today: 42 g')).toBeOnTheScreen();
});

it.each([
  ['at another time of day', buildRepeatedMeals('08:00')],
  ['only once', buildRepeatedMeals('18:00').slice(1)],
])('does not offer a meal eaten %s', async (_description, meals) => {
  await launchSignedIn({ meals });

  expect(screen.queryByRole('button', { name: USUAL_MEAL_CHIP })).not.toBeOnTheScreen();
});

it('offers a meal on Today once it is a favorite', async () => {
  await launchSignedIn({ meals: [buildTestMeal()] });

  await pressButton(/^Rice, /);
  await pressButton('Favourite');
  await goBack();

  expect(await screen.findByRole('button', { name: USUAL_MEAL_CHIP })).toBeOnTheScreen();
});

it('removes a favorite from any of its occasions', async () => {
  await launchSignedIn({
    meals: [buildTestMeal(), buildTestMeal({ eatenAt: '2026-03-01T08:00', isFavorite: true })],
  });

  await pressButton(/^Rice, /);
  await pressButton('Remove from favourites');
  await goBack();

  expect(screen.queryByRole('button', { name: USUAL_MEAL_CHIP })).not.toBeOnTheScreen();
});

it('copies the title, items and total, but not the photo or notes', async () => {
  const meal = buildTestMeal({
    customTitle: 'Canteen',
    overrideCarbsG: 50,
    photoUri: 'photo.jpg',
    notes: 'Private',
  });
  const { database } = await launchSignedIn({ meals: [meal] });

  await pressButton(/^Canteen, /);
  await pressButton('Log again');

  expect(await listDrafts(database)).toMatchObject([
    {
      customTitle: 'Canteen',
      items: [{ name: 'Rice', portionG: 150 }],
      overrideCarbsG: 50,
      photoUri: null,
      notes: '',
    },
  ]);
});

it('visibly clears an inherited override when an item is edited', async () => {
  await launchSignedIn({ meals: buildRepeatedMeals('18:00', { overrideCarbsG: 50 }) });
  await pressButton(USUAL_MEAL_CHIP);

  await changePortion('Rice', '100');

  expect(screen.getByLabelText('Meal total: 28 g carbs')).toBeOnTheScreen();
  expect(screen.getByText(/the total you set last time was cleared/)).toBeOnTheScreen();
});

it('shows an earlier occasion with its carbs and glucose in Review', async () => {
  const readings = [
    buildTestReading({ takenAt: '2027-01-07T17:50', valueMgDl: 104 }),
    buildTestReading({ takenAt: '2027-01-07T19:00', valueMgDl: 188 }),
  ];
  await launchSignedIn({ meals: buildRepeatedMeals('18:00'), readings });

  await pressButton(USUAL_MEAL_CHIP);

  expect(await screen.findByText('Yesterday, 18:00')).toBeOnTheScreen();
  expect(await screen.findByText(/188/)).toBeOnTheScreen();
});
