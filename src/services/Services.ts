import type { AnalysisService } from './api/analysisService';
import type { AuthService } from './api/authService';
import type { TranscriptionService } from './api/transcriptionService';
import type { DeviceServices } from './device/types';
import type { ProductService } from './products/productService';

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface Services extends DeviceServices {
  auth: AuthService;
  analysis: AnalysisService;
  transcription: TranscriptionService;
  products: ProductService;
}
