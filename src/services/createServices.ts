import { createAnalysisService } from './api/analysisService';
import { createApiClient } from './api/apiClient';
import { createAuthService } from './api/authService';
import type { DeviceServices } from './device/types';
import type { Services } from './Services';

export function createServices(apiUrl: string, device: DeviceServices): Services {
  const apiClient = createApiClient(apiUrl);
  return {
    ...device,
    auth: createAuthService(apiClient),
    analysis: createAnalysisService(apiClient),
  };
}
