import { createProductService } from '@/services/products/productService';

import { respondWith, startLocalServer } from '../support/localServer';

const BARCODE = '3017620422003';
const USER_AGENT = 'Farro/1.0.0 (owner@example.com)';
const FOUND_BODY = {
  status: 1,
  product: {
    product_name: 'Nutella',
    brands: 'Ferrero, Nutella',
    nutriments: { carbohydrates_100g: 57.5 },
    serving_quantity: 15,
  },
};

async function connectToServer(handleRequest, timeoutMs = 60_000) {
  const { url, requests } = await startLocalServer(handleRequest);
  return { requests, ...createProductService({ baseUrl: url, userAgent: USER_AGENT, timeoutMs }) };
}

afterEach(() => jest.restoreAllMocks());

it('reads a found product', async () => {
  const { fetchProduct } = await connectToServer(respondWith(200, FOUND_BODY));

  expect(await fetchProduct(BARCODE)).toMatchObject({
    name: 'Nutella',
    brand: 'Ferrero',
    carbsPer100G: 57.5,
    servingG: 15,
  });
});

it('identifies the app and requests only the fields that it reads', async () => {
  const { fetchProduct, requests } = await connectToServer(respondWith(200, FOUND_BODY));

  await fetchProduct(BARCODE);

  expect(requests[0].headers['user-agent']).toBe(USER_AGENT);
  expect(requests[0].url).toBe(
    '/api/v2/product/3017620422003.json?fields=product_name,brands,nutriments,serving_quantity,serving_quantity_unit,nutrition_data_per',
  );
});

it.each([
  [404, 'product not found'],
  [200, 'no code or invalid code'],
  [404, 'product found with a different product type: beauty'],
])('returns null for HTTP %d "%s"', async (status, message) => {
  const { fetchProduct } = await connectToServer(
    respondWith(status, { status: 0, status_verbose: message }),
  );

  expect(await fetchProduct(BARCODE)).toBeNull();
});

it.each([
  [503, { status: 0 }],
  [500, '<html>Software error</html>'],
  [404, '<html>Not found</html>'],
  [200, '<html>Sign in to this network</html>'],
  [200, []],
])('rejects HTTP %d with the body %j as a temporary failure', async (status, body) => {
  const { fetchProduct } = await connectToServer(respondWith(status, body));

  await expect(fetchProduct(BARCODE)).rejects.toMatchObject({ code: 'invalid_response' });
});

it('rejects HTTP 429 as rate limited', async () => {
  const { fetchProduct } = await connectToServer(
    respondWith(429, '<html>Too many requests</html>'),
  );

  await expect(fetchProduct(BARCODE)).rejects.toMatchObject({ code: 'rate_limited' });
});

it('times out when the server does not answer', async () => {
  const { fetchProduct } = await connectToServer(() => undefined, 50);

  await expect(fetchProduct(BARCODE)).rejects.toMatchObject({ code: 'timeout' });
});

describe('after 15 requests', () => {
  let client;

  beforeEach(async () => {
    jest.spyOn(performance, 'now').mockReturnValue(0);
    client = await connectToServer(respondWith(200, FOUND_BODY));
    await Promise.all(Array.from({ length: 15 }, () => client.fetchProduct(BARCODE)));
  });

  it('sends no more within the minute', async () => {
    await expect(client.fetchProduct(BARCODE)).rejects.toMatchObject({ code: 'rate_limited' });
    expect(client.requests).toHaveLength(15);
  });

  it('sends the next a minute later', async () => {
    performance.now.mockReturnValue(60_000);

    expect(await client.fetchProduct(BARCODE)).toMatchObject({ name: 'Nutella' });
  });
});
