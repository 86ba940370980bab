import { screen } from '@testing-library/react-native';

import { pressButton, pressDialogButton } from '../support/actions';
import { buildTestMeal } from '../support/builders';
import { launchSignedIn } from '../support/renderApp';

async function openMealDetail(fields) {
  const app = await launchSignedIn({ meals: [buildTestMeal(fields)] });
  await pressButton(/^Rice, /);
  return app;
}

it.each(['Estimate – please verify', '150 g · 28 g per 100 g', 'Ate half late'])(
  'shows %j',
  async (text) => {
    await openMealDetail({ notes: 'Ate half late' });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

it('names the words that the total leaves out', async () => {
  await openMealDetail({ unrecognizedPhrases: ['zorblax'] });

  expect(await screen.findByText('Not counted: “zorblax”')).toBeOnTheScreen();
});

it('deletes the meal after confirmation', async () => {
  await openMealDetail();

  await pressButton('Delete meal');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
});

it('keeps the meal when the deletion is cancelled', async () => {
  await openMealDetail();

  await pressButton('Delete meal');
  await pressDialogButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Rice' })).toBeOnTheScreen();
});

it('reports a failed deletion', async () => {
  const { services } = await openMealDetail();
  services.databaseFiles.failStatements(/^delete/);

  await pressButton('Delete meal');
  await pressDialogButton('Delete');

  expect(await screen.findByText('Could not delete this meal')).toBeOnTheScreen();
});
