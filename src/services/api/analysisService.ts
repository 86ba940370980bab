import type { AxiosInstance } from 'axios';

import type { AppendFormFile } from '../device/captureTypes';
import { type AnalysisResult, parseAnalysisResult } from './analysisResult';
import { type ApiSchemas, createRequestConfig, type RequestOptions } from './apiClient';

export interface AnalysisService {
  analyzeText(text: string, options: RequestOptions): Promise<AnalysisResult>;
  analyzeImage(uri: string, note: string, options: RequestOptions): Promise<AnalysisResult>;
}

export function createAnalysisService(
  client: AxiosInstance,
  appendFormFile: AppendFormFile,
): AnalysisService {
  return {
    async analyzeText(text, options) {
      const body: ApiSchemas['TextAnalysisRequest'] = { text };
      const response = await client.post('/analyse/text', body, createRequestConfig(options));
      return parseAnalysisResult(response.data);
    },

    async analyzeImage(uri, note, options) {
      const form = new FormData();
      await appendFormFile(form, 'image', { uri, name: 'photo.jpg', type: 'image/jpeg' });
      if (note) form.append('note', note);
      const response = await client.post('/analyse/image', form, createRequestConfig(options));
      return parseAnalysisResult(response.data);
    },
  };
}
