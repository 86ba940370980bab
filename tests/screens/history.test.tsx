import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressDialogButton, selectOption } from '../support/actions';
import { buildTestItem, buildTestMeal } from '../support/builders';
import { launchSignedIn } from '../support/renderApp';
import { CHART_WIDTH, tapChart } from '../support/tapChart';

const meals = [
  ['2027-01-08T12:00', 'Soup', 20],
  ['2027-01-07T19:00', 'Pasta', 70],
  ['2027-01-07T08:00', 'Toast', 30],
  ['2027-01-02T00:00', 'Pizza', 200],
  ['2027-01-01T23:59', 'Crêpe', 45],
].map(([eatenAt, name, overrideCarbsG]) =>
  buildTestMeal({ eatenAt, overrideCarbsG, items: [buildTestItem({ name })] }),
);

async function openHistory(options = { meals }) {
  await launchSignedIn(options);
  await pressButton('History');
}

async function expectListedFoods(expectedNames) {
  const rows = await screen.findAllByRole('button', { name: / g carbs, / });
  expect(rows).toHaveLength(expectedNames.length);
  rows.forEach((row, index) =>
    expect(row).toHaveTextContent(expectedNames[index], { exact: false }),
  );
}

describe('History', () => {
  it('lists the meals of the last 7 days, newest first', async () => {
    await openHistory();

    await expectListedFoods(['Soup', 'Pasta', 'Toast', 'Pizza']);
  });

  it('shows the total of each day', async () => {
    await openHistory();

    expect((await screen.findByText('Thursday 7 January')).parent).toHaveTextContent(/100 g$/);
  });

  it('says how many days the average covers', async () => {
    await openHistory();

    expect((await screen.findByText('Daily average · 2 full days')).parent).toHaveTextContent(
      /150 g$/,
    );
  });

  it('describes unlogged days in the chart as not logged', async () => {
    await openHistory();

    expect(await screen.findByRole('img', { name: /chart/ })).toHaveAccessibleName(
      /6 Jan: not logged\. Yesterday: 100 g\. Today: 20 g\.$/,
    );
  });

  it('shows the total of a tapped bar', async () => {
    await openHistory();

    await tapChart(CHART_WIDTH * 0.8);

    expect(screen.getByText('Yesterday: 100 g')).toBeOnTheScreen();
  });

  it('includes both days of a custom range', async () => {
    await openHistory();

    await selectOption('Custom');
    await fillField('First day', '2027-01-01T12:00');
    await fillField('Last day', '2027-01-02T12:00');

    await expectListedFoods(['Pizza', 'Crêpe']);
  });

  it('moves the first day along when the last day is set before it', async () => {
    await openHistory();

    await selectOption('Custom');
    await fillField('Last day', '2027-01-01T00:00');

    await expectListedFoods(['Crêpe']);
  });

  it('says when a period has no meals', async () => {
    await openHistory({});

    expect(await screen.findByText('No meals in this period')).toBeOnTheScreen();
  });

  it('searches the whole diary, ignoring case and accents', async () => {
    await openHistory();

    await fillField('Search by food', 'CREPE');

    await expectListedFoods(['Crêpe']);
  });

  it('says when a search has no match', async () => {
    await openHistory();

    await fillField('Search by food', 'sushi');

    expect(await screen.findByText('No meals found')).toBeOnTheScreen();
  });

  it('keeps the period when a search is cleared', async () => {
    await openHistory();
    await selectOption('14 days');
    await fillField('Search by food', 'soup');

    await pressButton('Clear search');

    await expectListedFoods(['Soup', 'Pasta', 'Toast', 'Pizza', 'Crêpe']);
  });

  it('drops a meal that is deleted from its detail screen', async () => {
    await openHistory();

    await pressButton(/^Pasta, /);
    await pressButton('Delete meal');
    await pressDialogButton('Delete');

    await expectListedFoods(['Soup', 'Toast', 'Pizza']);
  });

  it('opens Share report with the same period', async () => {
    await openHistory();
    await selectOption('30 days');

    await pressButton('Share report');

    expect(await screen.findByRole('button', { name: 'Email report' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });
});
