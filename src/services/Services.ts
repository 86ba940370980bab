import type { AnalysisService } from './api/analysisService';
import type { AuthService } from './api/authService';
import type { DeviceServices } from './device/types';

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface Services extends DeviceServices {
  auth: AuthService;
  analysis: AnalysisService;
}
