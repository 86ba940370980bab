import Constants from 'expo-constants';

import { createAnalysisService } from './api/analysisService';
import { createApiClient } from './api/apiClient';
import { createAuthService } from './api/authService';
import { createTranscriptionService } from './api/transcriptionService';
import type { DeviceServices } from './device/types';
import { createProductService, OPEN_FOOD_FACTS_URL } from './products/productService';
import type { Services } from './Services';

function getUserAgent(): string {
  const contactEmail = process.env.EXPO_PUBLIC_CONTACT_EMAIL ?? 'development build';
  return `Farro/${Constants.expoConfig?.version} (${contactEmail})`;
}

export function createServices(apiUrl: string, device: DeviceServices): Services {
  const apiClient = createApiClient(apiUrl);
  return {
    ...device,
    auth: createAuthService(apiClient),
    analysis: createAnalysisService(apiClient, device.appendFormFile),
    transcription: createTranscriptionService(apiClient, device.appendFormFile),
    products: createProductService({ baseUrl: OPEN_FOOD_FACTS_URL, userAgent: getUserAgent() }),
  };
}
