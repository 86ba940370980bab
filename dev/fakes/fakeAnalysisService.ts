import { type AnalysisResult, parseAnalysisResult } from '@/services/api/analysisResult';
import type { AnalysisService } from '@/services/api/analysisService';
import { REQUEST_TIMEOUT_MS, type RequestOptions } from '@/services/api/apiClient';
import { ServiceError } from '@/services/ServiceError';

import type { Scenarios } from './scenarios';
import { simulateTimeout } from './simulateTimeout';

const FIXED_REPLY = {
  items: [
    { name: 'Pasta', portionG: 200, carbsPer100G: 30 },
    { name: 'Sauce', portionG: 100, carbsPer100G: 8 },
  ],
  confidence: 'medium',
};

export function createFakeAnalysisService(
  scenario: Exclude<Scenarios['analysis'], 'real'>,
): AnalysisService {
  async function simulateRequest({ signal }: RequestOptions): Promise<AnalysisResult> {
    switch (scenario) {
      case 'fixed reply':
      case 'no vision model':
        return parseAnalysisResult(FIXED_REPLY);
      case 'no food':
        return parseAnalysisResult({ items: [] });
      case 'timeout':
        return simulateTimeout(REQUEST_TIMEOUT_MS, signal);
      case 'server error':
        throw new ServiceError('internal_error');
      case 'expired token':
        throw new ServiceError('token_expired');
    }
  }

  return {
    analyzeText: (_text, options) => simulateRequest(options),
    async analyzeImage(_uri, _note, options) {
      if (scenario === 'no vision model') throw new ServiceError('photo_analysis_unavailable');
      return simulateRequest(options);
    },
  };
}
