import { millisecondsInMinute } from 'date-fns/constants';

import type { Product } from '@/domain/product';

import { createApiClient } from '../api/apiClient';
import { ServiceError } from '../ServiceError';
import { parseProductResponse, PRODUCT_FIELD_NAMES } from './productResponse';

export const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org';
export const PRODUCT_TIMEOUT_MS = 8000;

/** Open Food Facts may ban an IP address that exceeds this limit. */
const MAX_REQUESTS_PER_MINUTE = 15;

export interface ProductService {
  /** Resolves to null for an unknown product, and rejects after a temporary failure. */
  fetchProduct(barcode: string, signal?: AbortSignal): Promise<Product | null>;
}

interface ProductServiceOptions {
  baseUrl: string;
  /** Open Food Facts requires the form "AppName/Version (ContactEmail)". */
  userAgent: string;
  timeoutMs?: number;
}

export function createProductService({
  baseUrl,
  userAgent,
  timeoutMs = PRODUCT_TIMEOUT_MS,
}: ProductServiceOptions): ProductService {
  const client = createApiClient(baseUrl, timeoutMs);
  let requestTimesMs: number[] = [];

  function enforceRateLimit(): void {
    const nowMs = performance.now();
    requestTimesMs = requestTimesMs.filter((timeMs) => nowMs - timeMs < millisecondsInMinute);
    if (requestTimesMs.length >= MAX_REQUESTS_PER_MINUTE) throw new ServiceError('rate_limited');
    requestTimesMs.push(nowMs);
  }

  return {
    async fetchProduct(barcode, signal) {
      enforceRateLimit();
      const response = await client.get(`/api/v2/product/${barcode}.json`, {
        params: { fields: PRODUCT_FIELD_NAMES.join(',') },
        headers: { 'User-Agent': userAgent },
        validateStatus: (status) => [200, 404, 429].includes(status),
        signal,
      });
      if (response.status === 429) throw new ServiceError('rate_limited');
      return parseProductResponse(response.data);
    },
  };
}
