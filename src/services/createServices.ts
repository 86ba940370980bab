import Constants from 'expo-constants';

import { createAnalysisService } from './api/analysisService';
import { createApiClient } from './api/apiClient';
import { createAuthService } from './api/authService';
import { createTranscriptionService } from './api/transcriptionService';
import type { BuildSettings } from './buildSettings';
import type { DeviceServices } from './device/types';
import { createProductService, OPEN_FOOD_FACTS_URL } from './products/productService';
import type { Services } from './Services';

export function createServices(settings: BuildSettings, device: DeviceServices): Services {
  const apiClient = createApiClient(settings.apiUrl);
  const userAgent = `Farro/${Constants.expoConfig?.version} (${settings.contactEmail})`;
  return {
    ...device,
    auth: createAuthService(apiClient),
    analysis: createAnalysisService(apiClient, device),
    transcription: createTranscriptionService(apiClient, device.appendFormFile),
    products: createProductService({ baseUrl: OPEN_FOOD_FACTS_URL, userAgent }),
  };
}
