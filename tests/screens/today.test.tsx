import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/actions';
import { buildTestMeal } from '../support/builders';
import { launchSignedIn } from '../support/renderApp';

it('adds up the final totals of the day', async () => {
  await launchSignedIn({ meals: [buildTestMeal(), buildTestMeal({ overrideCarbsG: 7.5 })] });

  expect(screen.getByLabelText('Carbs today: 49.5 g')).toBeOnTheScreen();
});

it('leaves drafts out of the total', async () => {
  await launchSignedIn({ meals: [buildTestMeal({ status: 'draft' })] });

  expect(screen.getByLabelText('Carbs today: 0 g')).toBeOnTheScreen();
});

it('marks a meal whose total leaves out a food', async () => {
  await launchSignedIn({ meals: [buildTestMeal({ unrecognizedPhrases: ['zorblax'] })] });

  expect(screen.getByText('incomplete')).toBeOnTheScreen();
});

it('starts a new day at midnight', async () => {
  await launchSignedIn({ meals: [buildTestMeal()], now: '2027-01-08T23:59' });

  await advanceTime(60_000);

  expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
  expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
});
