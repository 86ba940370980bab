import { parseProductResponse } from '@/services/products/productResponse';
import { PRODUCT_TIMEOUT_MS, type ProductService } from '@/services/products/productService';

import type { Scenarios } from './scenarios';
import { simulateTimeout } from './simulateTimeout';

const PRODUCTS_BY_SCENARIO = {
  'fixed reply': {
    product_name: 'Oat granola',
    nutriments: { carbohydrates_100g: 60 },
    serving_quantity: 30,
  },
  drink: {
    product_name: 'Orange juice',
    nutriments: { carbohydrates_100g: 9 },
    serving_quantity: 250,
    serving_quantity_unit: 'ml',
  },
  prepared: {
    product_name: 'Tomato soup powder',
    nutriments: { 'carbohydrates-total_prepared_100g': 7 },
    serving_quantity: 20,
  },
  'missing carbs': { product_name: 'Rye crackers', serving_quantity: 25 },
};

export function createFakeProductService(
  scenario: Exclude<Scenarios['products'], 'real'>,
): ProductService {
  return {
    async fetchProduct(_barcode, signal) {
      if (scenario === 'timeout') return simulateTimeout(PRODUCT_TIMEOUT_MS, signal);
      if (scenario === 'not found') return null;
      return parseProductResponse({ status: 1, product: PRODUCTS_BY_SCENARIO[scenario] });
    },
  };
}
