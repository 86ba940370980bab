import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { listDrafts } from '@/db/mealRepository';
import { findCachedProduct } from '@/db/productCacheRepository';
import { findUserProduct } from '@/db/userProductRepository';
import { UNKNOWN_PRODUCT } from '@/domain/product';

import { fillField, pressButton, pressDialogButton, selectOption } from '../support/actions';
import { buildTestMeal } from '../support/builders';
import { BARCODE, findHeading, scanBarcode } from '../support/captureActions';
import { launchSignedIn } from '../support/renderApp';
import { launchAndScan, listDraftItems } from '../support/scanActions';

describe('a found product', () => {
  it('credits Open Food Facts with a link to the product', async () => {
    await launchAndScan();

    await fireEvent.press(await screen.findByRole('link', { name: /Open Food Facts \(ODbL\)/ }));

    expect(Linking.openURL).toHaveBeenCalledWith(
      `https://world.openfoodfacts.org/product/${BARCODE}`,
    );
  });

  it('updates the total with the portion', async () => {
    await launchAndScan();

    await selectOption(/^2 servings/);

    expect(screen.getByText('36 g carbs')).toBeOnTheScreen();
  });

  it('measures a drink in millilitres', async () => {
    await launchAndScan('drink');

    await pressButton('Review');

    expect(await screen.findByText('250 ml · 9 g per 100 ml')).toBeOnTheScreen();
  });

  it('asks for the prepared weight, and labels the item, for a prepared figure', async () => {
    const { database } = await launchAndScan('prepared');
    expect(screen.getByText('7 g carbs per 100 g prepared, including fibre')).toBeOnTheScreen();
    expect(screen.getByText('– g carbs')).toBeOnTheScreen();

    await fillField('Portion weight when prepared', '250');
    await pressButton('Review');

    expect(await listDraftItems(database)).toMatchObject([
      { name: 'Tomato soup powder (prepared)', portionG: 250 },
    ]);
  });

  it('labels a prepared item that the user has to name', async () => {
    const { database, services } = await launchSignedIn();
    jest
      .spyOn(services.products, 'fetchProduct')
      .mockResolvedValue({ ...UNKNOWN_PRODUCT, carbsPer100G: 7, isPrepared: true });
    await scanBarcode();

    await fillField('Food name', 'Soup');
    await fillField('Portion weight when prepared', '250');
    await pressButton('Review');

    expect(await listDraftItems(database)).toMatchObject([{ name: 'Soup (prepared)' }]);
  });

  it('is shown when a diary write finishes during the lookup', async () => {
    const { services } = await launchSignedIn({ meals: [buildTestMeal({ status: 'draft' })] });
    await pressButton('Delete draft: Rice');
    const resumeStatements = services.databaseFiles.pauseStatements();
    await pressDialogButton('Delete');
    await scanBarcode();

    await act(async () => resumeStatements());

    expect(await findHeading('Oat granola')).toBeOnTheScreen();
  });

  it('cannot be reviewed while its carb figure is missing', async () => {
    const { database } = await launchAndScan('missing carbs');

    await pressButton('Review');

    expect(screen.getByText('Enter 0 to 100')).toBeOnTheScreen();
    expect(screen.getByText('– g carbs')).toBeOnTheScreen();
    expect(await listDrafts(database)).toEqual([]);
  });

  it('stores a corrected figure apart from the cache', async () => {
    const { database } = await launchAndScan();

    await pressButton('Check the label');
    await fillField('Carbs per 100 g', '64,5');
    await pressButton('Review');

    expect(await listDraftItems(database)).toMatchObject([{ carbsPer100G: 64.5, source: 'user' }]);
    expect(await findUserProduct(database, BARCODE)).toMatchObject({ carbsPer100G: 64.5 });
    expect(await findCachedProduct(database, BARCODE)).toMatchObject({ carbsPer100G: 60 });
  });
});

describe('a figure typed from the label', () => {
  beforeEach(() => launchAndScan('missing carbs'));

  it('can be given per serving', async () => {
    await selectOption('Per serving');
    await fillField('Carbs per serving', '17');
    await selectOption(/^2 servings/);

    expect(screen.getByText('34 g carbs')).toBeOnTheScreen();
  });

  it('makes the typed serving size the portion of 1 serving', async () => {
    await selectOption('Per serving');
    await fillField('Serving size', '40');

    expect(screen.getByRole('radio', { name: '1 serving · 40 g' })).toBeChecked();
  });

  it('cannot exceed its serving size', async () => {
    await selectOption('Per serving');
    await fillField('Carbs per serving', '68');

    expect(screen.getByText('The carbs cannot be more than the serving size')).toBeOnTheScreen();
    expect(screen.getByText('– g carbs')).toBeOnTheScreen();
  });

  it('is kept when Scan again is not confirmed', async () => {
    await fillField('Carbs per 100 g', '68');

    await pressButton('Scan again');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Carbs per 100 g')).toHaveDisplayValue('68');
  });

  it('is discarded when Scan again is confirmed', async () => {
    await fillField('Carbs per 100 g', '68');

    await pressButton('Scan again');
    await pressDialogButton('Discard');

    expect(screen.getByText('Hold the barcode in the frame')).toBeOnTheScreen();
  });
});

describe('the next scan of a corrected product', () => {
  async function saveAndScanAgain() {
    await pressButton('Review');
    await pressButton('Save');
    await scanBarcode();
  }

  it('starts from the pack’s serving, not from the earlier portion', async () => {
    await launchAndScan('missing carbs');
    await fillField('Carbs per 100 g', '68');
    await fillField('Portion weight', '150');

    await saveAndScanAgain();

    expect(await screen.findByText('17 g carbs')).toBeOnTheScreen();
  });

  it('still credits Open Food Facts', async () => {
    await launchAndScan('missing carbs');
    await fillField('Carbs per 100 g', '68');

    await saveAndScanAgain();

    expect(
      await screen.findByRole('link', { name: /Open Food Facts \(ODbL\), edited by you/ }),
    ).toBeOnTheScreen();
  });

  it('still says that the figure is for the prepared food', async () => {
    await launchAndScan('prepared');
    await pressButton('Check the label');
    await fillField('Carbs per 100 g prepared', '6');
    await fillField('Portion weight when prepared', '250');

    await saveAndScanAgain();

    expect(await screen.findByText('6 g carbs per 100 g prepared')).toBeOnTheScreen();
  });
});
