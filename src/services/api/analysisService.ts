import type { AxiosInstance } from 'axios';

import { type AnalysisResult, parseAnalysisResult } from './analysisResult';
import { type ApiSchemas, createRequestConfig, type RequestOptions } from './apiClient';

export interface AnalysisService {
  analyzeText(text: string, options: RequestOptions): Promise<AnalysisResult>;
}

export function createAnalysisService(client: AxiosInstance): AnalysisService {
  return {
    async analyzeText(text, options) {
      const body: ApiSchemas['TextAnalysisRequest'] = { text };
      const response = await client.post('/analyse/text', body, createRequestConfig(options));
      return parseAnalysisResult(response.data);
    },
  };
}
