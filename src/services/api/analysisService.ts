import type { AxiosInstance } from 'axios';

import type { DeviceServices } from '../device/types';
import { type AnalysisResult, parseAnalysisResult } from './analysisResult';
import { type ApiSchemas, createRequestConfig, type RequestOptions } from './apiClient';

export interface AnalysisService {
  analyzeText(text: string, options: RequestOptions): Promise<AnalysisResult>;
  analyzeImage(uri: string, note: string, options: RequestOptions): Promise<AnalysisResult>;
}

export function createAnalysisService(
  client: AxiosInstance,
  { appendFormFile, getRegionCode }: Pick<DeviceServices, 'appendFormFile' | 'getRegionCode'>,
): AnalysisService {
  /** The region decides what "chips" or "a pint" means. A numeric code such as 419 is not a country. */
  function getCountryCode(): string | undefined {
    return getRegionCode()?.match(/^[A-Z]{2}$/)?.[0];
  }

  return {
    async analyzeText(text, options) {
      const body: ApiSchemas['TextAnalysisRequest'] = { text, region: getCountryCode() };
      const response = await client.post('/analyse/text', body, createRequestConfig(options));
      return parseAnalysisResult(response.data);
    },

    async analyzeImage(uri, note, options) {
      const form = new FormData();
      await appendFormFile(form, 'image', { uri, name: 'photo.jpg', type: 'image/jpeg' });
      if (note) form.append('note', note);
      const region = getCountryCode();
      if (region) form.append('region', region);
      const response = await client.post('/analyse/image', form, createRequestConfig(options));
      return parseAnalysisResult(response.data);
    },
  };
}
