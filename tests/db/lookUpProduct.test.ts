import { subDays } from 'date-fns/subDays';

import { cacheProduct, findCachedProduct } from '@/db/productCacheRepository';
import { UNKNOWN_PRODUCT } from '@/domain/product';
import { rememberBarcode } from '@/features/foods/rememberBarcode';
import { lookUpProduct } from '@/features/scan/lookUpProduct';
import { ServiceError } from '@/services/ServiceError';

import { buildTestItem } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { openTestDiary } from '../support/openTestDiary';

const BARCODE = '04252614';
const GRANOLA = { ...UNKNOWN_PRODUCT, name: 'Granola', carbsPer100G: 60 };

let services;
let database;
let fetchProduct;

beforeEach(async () => {
  services = createTestServices();
  ({ database } = await openTestDiary(services));
  fetchProduct = jest.fn(async () => GRANOLA);
});

function lookUpBarcode(isUpcE = false) {
  return lookUpProduct({ digits: BARCODE, isUpcE }, { database, products: { fetchProduct } });
}

function cacheEarlierRecipe(ageDays) {
  const fetchedAt = subDays(new Date(), ageDays).toISOString();
  return cacheProduct(database, { ...GRANOLA, carbsPer100G: 55, barcode: BARCODE, fetchedAt });
}

it('makes no request for a recently cached product', async () => {
  await cacheEarlierRecipe(29);

  expect(await lookUpBarcode()).toMatchObject({ carbsPer100G: 55, source: 'product' });
  expect(fetchProduct).not.toHaveBeenCalled();
});

it('refreshes a cache entry after 30 days', async () => {
  await cacheEarlierRecipe(30);

  expect(await lookUpBarcode()).toMatchObject({ carbsPer100G: 60 });
  expect(await findCachedProduct(database, BARCODE)).toMatchObject({ carbsPer100G: 60 });
});

it('uses an old cache entry when the refresh fails', async () => {
  await cacheEarlierRecipe(400);
  fetchProduct.mockRejectedValue(new ServiceError('unreachable'));

  expect(await lookUpBarcode()).toMatchObject({ carbsPer100G: 55 });
});

it('prefers the user’s figures to the cache', async () => {
  await cacheEarlierRecipe(1);
  await rememberBarcode(database, buildTestItem({ barcode: BARCODE }));

  expect(await lookUpBarcode()).toMatchObject({ carbsPer100G: 28, source: 'corrected' });
});

it('does not cache that a product is unknown', async () => {
  fetchProduct.mockResolvedValueOnce(null);

  expect(await lookUpBarcode()).toBeNull();
  expect(await lookUpBarcode()).toMatchObject({ name: 'Granola' });
});

it('tries the UPC-A expansion of an unknown UPC-E code', async () => {
  fetchProduct.mockImplementation(async (code) => (code === '0042100005264' ? GRANOLA : null));

  expect(await lookUpBarcode(true)).toMatchObject({ name: 'Granola', barcode: BARCODE });
});

it('returns a product that cannot be cached', async () => {
  services.databaseFiles.failStatements(/insert into "product_cache"/);

  expect(await lookUpBarcode()).toMatchObject({ name: 'Granola' });
});
