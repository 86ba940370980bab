import { act, screen } from '@testing-library/react-native';

import { listDrafts } from '@/db/mealRepository';

import { advanceTime, fillField, fillFood, pressButton } from '../support/actions';
import { BARCODE, findHeading, scanBarcode, showBarcode } from '../support/captureActions';
import { launchSignedIn } from '../support/renderApp';
import { launchAndScan } from '../support/scanActions';

describe('scanning', () => {
  let app;

  beforeEach(async () => {
    app = await launchSignedIn();
    await pressButton('Scan');
  });

  it('ticks once for a barcode that is seen in several frames', async () => {
    const { onBarcodeScanned } = screen.getByTestId('camera').props;
    app.services.playHaptic.mockClear();

    await act(async () => {
      onBarcodeScanned({ digits: BARCODE, isUpcE: false });
      onBarcodeScanned({ digits: BARCODE, isUpcE: false });
    });
    await findHeading('Oat granola');

    expect(app.services.playHaptic).toHaveBeenCalledTimes(1);
  });

  it('lights the torch until a barcode is found', async () => {
    await pressButton('Turn the torch on');
    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);

    await showBarcode();

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', false);
  });

  it('says "No barcode found" after 10 s, until Retry', async () => {
    await advanceTime(10_000);
    expect(screen.getByText('No barcode found')).toBeOnTheScreen();

    await pressButton('Retry');
    await advanceTime(9000);

    expect(screen.queryByText('No barcode found')).not.toBeOnTheScreen();
  });

  it('rejects an incomplete typed code', async () => {
    await pressButton('Type the digits');
    await fillField('Barcode digits', '30176');
    await pressButton('Look up');

    expect(screen.getByText('Enter all 8, 12 or 13 digits')).toBeOnTheScreen();
  });

  it('reads another barcode after Scan again', async () => {
    const fetchProduct = jest.spyOn(app.services.products, 'fetchProduct');
    await showBarcode();

    await pressButton('Scan again');
    await showBarcode('12345670');

    expect(fetchProduct.mock.calls.map(([barcode]) => barcode)).toEqual([BARCODE, '12345670']);
  });
});

describe('a refused camera permission', () => {
  it('offers to type the digits', async () => {
    await launchSignedIn({ scenarios: { permissions: 'refused' } });
    await pressButton('Scan');

    await pressButton('Type the digits');
    await fillField('Barcode digits', '3 017620 422003');
    await pressButton('Look up');

    expect(await findHeading('Oat granola')).toBeOnTheScreen();
  });
});

describe('a product that was not found', () => {
  it('is known offline after it was entered in Manual', async () => {
    const { setScenarios } = await launchSignedIn({ scenarios: { products: 'not found' } });
    await scanBarcode('034000470693');
    await pressButton('Enter manually');
    await fillFood('Peanut cups', '40', '55');
    await pressButton('Continue');
    await pressButton('Save');

    await act(async () => setScenarios({ network: 'offline' }));
    await scanBarcode('0034000470693');

    expect(await findHeading('Peanut cups')).toBeOnTheScreen();
    expect(screen.getByText('22 g carbs')).toBeOnTheScreen();
  });
});

describe('a temporary failure', () => {
  it('offers Retry instead of saying "Product not found"', async () => {
    const { setScenarios } = await launchAndScan('timeout');
    await advanceTime(8000);
    expect(await findHeading('Could not look it up')).toBeOnTheScreen();

    await act(async () => setScenarios({ products: 'fixed reply' }));
    await pressButton('Retry');

    expect(await findHeading('Oat granola')).toBeOnTheScreen();
  });
});

describe('scanning from Review', () => {
  let app;

  beforeEach(async () => {
    app = await launchAndScan();
    await pressButton('Review');
    await pressButton('Scan a product to add');
  });

  it('adds the product to the same meal', async () => {
    await showBarcode();
    await pressButton('Add');

    expect(await screen.findByLabelText(/^Meal total: 36 g/)).toBeOnTheScreen();
    expect(await listDrafts(app.database)).toHaveLength(1);
  });

  it('adds an unknown product from its label', async () => {
    await act(async () => app.setScenarios({ products: 'not found' }));

    await showBarcode('12345670');
    await pressButton('Enter manually');
    await fillFood('Yoghurt', '125', '8');
    await pressButton('Add');

    expect(await screen.findByLabelText(/^Meal total: 28 g/)).toBeOnTheScreen();
  });
});
