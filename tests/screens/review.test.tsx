import { fireEvent, screen } from '@testing-library/react-native';

import { findMeal } from '@/db/mealRepository';

import { restartApp } from '../support/accountActions';
import {
  advanceTime,
  changePortion,
  fillField,
  goBack,
  pressButton,
  pressDialogButton,
  selectOption,
} from '../support/actions';
import { buildTestItem } from '../support/builders';
import { openReview } from '../support/openReview';

describe('total', () => {
  it('has a confidence label and the disclaimer', async () => {
    await openReview();

    expect(screen.getByText('Medium confidence')).toBeOnTheScreen();
    expect(screen.getByText('Estimate – please verify')).toBeOnTheScreen();
  });

  it('gets a notice above 100 g that does not block Save', async () => {
    await openReview({ items: [buildTestItem({ portionG: 400 })] });

    expect(screen.getByText(/Over 100 g of carbs/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('is unknown, not 0 g, after the last food is deleted', async () => {
    await openReview();

    await pressButton(/^Rice/);
    await pressButton('Delete this food');

    expect(screen.getByLabelText('Meal total: none yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('override', () => {
  it('can be 0', async () => {
    await openReview();

    await pressButton('Set the total myself');
    await fillField('Total carbs', '0');
    await pressButton('Done');

    expect(screen.getByLabelText('Meal total: 0 g carbs')).toBeOnTheScreen();
  });

  it('cannot exceed 1000 g', async () => {
    await openReview();

    await pressButton('Set the total myself');
    await fillField('Total carbs', '1001');

    expect(screen.getByText('Enter 0 to 1000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('is kept after an item edit, with its difference from the new estimate', async () => {
    await openReview({ overrideCarbsG: 50 });

    await changePortion('Rice', '100');

    expect(screen.getByLabelText('Meal total: 50 g carbs')).toBeOnTheScreen();
    expect(screen.getByText('22 g more than the estimate of 28 g')).toBeOnTheScreen();
  });

  it('is not set by Done without a change', async () => {
    await openReview();

    await pressButton('Set the total myself');
    await pressButton('Done');

    expect(screen.queryByText('adjusted')).not.toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await openReview({ overrideCarbsG: 50 });

    await pressButton(/^Set the total myself/);
    await pressButton('Use the estimate');

    expect(screen.getByLabelText('Meal total: 42 g carbs')).toBeOnTheScreen();
  });
});

describe('Save', () => {
  it('stores the time, type, title and notes', async () => {
    const { database, meal } = await openReview();

    await fillField('Meal time', '2027-01-08T09:30');
    await selectOption('Snack');
    await fillField('Title', ' Leftovers ');
    await fillField('Notes', 'Before the run');
    await pressButton('Save');

    expect(await findMeal(database, meal.id)).toMatchObject({
      status: 'saved',
      eatenAt: '2027-01-08T08:30:00.000Z',
      mealType: 'snack',
      customTitle: 'Leftovers',
      notes: 'Before the run',
    });
  });

  it.each([
    ['Title', 80],
    ['Notes', 500],
  ])('is blocked while %s exceeds %d characters', async (label, maxLength) => {
    await openReview();

    await fillField(label, 'a'.repeat(maxLength + 1));

    expect(screen.getByText(`Use at most ${maxLength} characters`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('is blocked for a time more than an hour ahead', async () => {
    await openReview();

    await fillField('Meal time', '2027-01-08T23:30');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('opens Meal Detail for a meal that Today does not list', async () => {
    const { getPathname } = await openReview();

    await fillField('Meal time', '2027-01-07T23:30');
    await pressButton('Save');

    expect(getPathname()).toBe('/meal');
  });

  it('runs once on a double tap', async () => {
    const { services } = await openReview();
    const resumeStatements = services.databaseFiles.pauseStatements();

    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    const firstIndex = services.databaseFiles.statementLog.length;
    resumeStatements();
    await advanceTime(0);

    const statements = services.databaseFiles.statementLog.slice(firstIndex);
    expect(
      statements.filter((statement) => statement.startsWith('insert into "meals"')),
    ).toHaveLength(1);
  });

  it('leaves the edited draft on Today if the app is killed first', async () => {
    const app = await openReview();
    await changePortion('Rice', '100');
    app.services.databaseFiles.freezeOpenConnections();

    await pressButton('Save');
    await restartApp(app);

    await pressButton(/^Rice, Expires/);
    expect(await screen.findByLabelText('Meal total: 28 g carbs')).toBeOnTheScreen();
  });

  it('reports a failure and keeps the edits for another attempt', async () => {
    const { services } = await openReview();
    services.databaseFiles.failStatements(/^insert/);
    await changePortion('Rice', '100');

    await pressButton('Save');
    expect(await screen.findByText('Could not save this meal')).toBeOnTheScreen();
    await pressDialogButton('OK');
    services.databaseFiles.failStatements(null);
    await pressButton('Save');

    expect(await screen.findByLabelText('Carbs today: 28 g')).toBeOnTheScreen();
  });
});

describe('before Save', () => {
  it('stores each edit of a draft', async () => {
    const { database, meal } = await openReview();

    await changePortion('Rice', '100');

    expect(await findMeal(database, meal.id)).toMatchObject({
      status: 'draft',
      items: [{ portionG: 100 }],
    });
  });

  it('deletes a draft on Discard', async () => {
    const { database, meal } = await openReview();

    await pressButton('Discard');
    await pressDialogButton('Discard');

    expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
    expect(await findMeal(database, meal.id)).toBeNull();
  });

  it('can leave a draft on Today', async () => {
    await openReview();

    await goBack();
    await pressDialogButton('Keep as draft');

    expect(await screen.findByRole('heading', { name: 'Drafts' })).toBeOnTheScreen();
  });

  it('asks before Back discards a draft', async () => {
    await openReview();

    await goBack();

    expect(await screen.findByText('Discard this meal?')).toBeOnTheScreen();
  });

  it('leaves a saved meal unchanged when its edits are discarded', async () => {
    const { database, meal } = await openReview({ status: 'saved' });
    await changePortion('Rice', '100');

    await goBack();
    await pressDialogButton('Discard');

    expect(await findMeal(database, meal.id)).toEqual(meal);
  });
});
