import { screen } from '@testing-library/react-native';

import { listDrafts } from '@/db/mealRepository';

import { pressButton } from '../support/actions';
import {
  BARCODE,
  findHeading,
  listMediaFiles,
  scanBarcode,
  sendPhoto,
  showBarcode,
} from '../support/captureActions';
import { launchSignedIn } from '../support/renderApp';

describe('acceptance check 5: photo analysis', () => {
  it('shows 2 items, a total of 68 g and the request to verify', async () => {
    await launchSignedIn();

    await sendPhoto();

    expect(await screen.findByLabelText(/^Meal total: 68 g/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /source: AI$/ })).toHaveLength(2);
    expect(screen.getByText('Estimate – please verify')).toBeOnTheScreen();
  });
});

describe('acceptance check 6: barcode lookup', () => {
  it('shows one item of 30 g with 18 g of carbs', async () => {
    await launchSignedIn();

    await scanBarcode();
    await pressButton('Review');

    expect(await screen.findByRole('button', { name: /source: / })).toHaveAccessibleName(
      /^Oat granola, 18 g carbs, 30 g · 60 g per 100 g/,
    );
  });
});

describe('acceptance check 7: unknown product', () => {
  it('says "Product not found" and opens Manual with the barcode', async () => {
    const { getPathname } = await launchSignedIn({ scenarios: { products: 'not found' } });

    await scanBarcode();
    expect(await findHeading('Product not found')).toBeOnTheScreen();
    await pressButton('Enter manually');

    expect(getPathname()).toBe('/manual');
    expect(screen.getByText(new RegExp(BARCODE))).toBeOnTheScreen();
  });
});

describe('acceptance check 8: offline photo', () => {
  it('saves a draft with the photo and says "Analyse when back online"', async () => {
    const { database, services } = await launchSignedIn({ scenarios: { network: 'offline' } });

    await sendPhoto();

    expect(await findHeading('Analyse when back online')).toBeOnTheScreen();
    const [draft] = await listDrafts(database);
    expect(draft.photoUri).toBe(`accounts/user/media/${draft.id}.jpg`);
    expect(await listMediaFiles(services)).toEqual([draft.photoUri]);
  });
});

describe('taps from Today to a saved meal', () => {
  it('takes 3 for a scan', async () => {
    await launchSignedIn();

    await pressButton('Scan');
    await showBarcode();
    await pressButton('Review');
    await pressButton('Save');

    expect(await screen.findByLabelText('Carbs today: 18 g')).toBeOnTheScreen();
  });

  it('takes 4 for a photo', async () => {
    await launchSignedIn();

    for (const name of ['Photo', 'Take photo', 'Send', 'Save']) await pressButton(name);

    expect(await screen.findByLabelText('Carbs today: 68 g')).toBeOnTheScreen();
  });
});
