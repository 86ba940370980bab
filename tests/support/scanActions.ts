import { listDrafts } from '@/db/mealRepository';

import { scanBarcode } from './captureActions';
import { launchSignedIn } from './renderApp';

export async function launchAndScan(products = 'fixed reply') {
  const app = await launchSignedIn({ scenarios: { products } });
  await scanBarcode();
  return app;
}

export async function listDraftItems(database) {
  return (await listDrafts(database)).flatMap((draft) => draft.items);
}
