import { REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import type { TranscriptionService } from '@/services/api/transcriptionService';
import { ServiceError } from '@/services/ServiceError';

import type { Scenarios } from './scenarios';
import { simulateTimeout } from './simulateTimeout';

export function createFakeTranscriptionService(
  scenario: Exclude<Scenarios['transcription'], 'real'>,
): TranscriptionService {
  return {
    async transcribeAudio(_uri, { signal }) {
      switch (scenario) {
        case 'fixed reply':
          return 'a plate of pasta with tomato sauce';
        case 'no speech':
          return '';
        case 'timeout':
          return simulateTimeout(REQUEST_TIMEOUT_MS, signal);
        case 'server error':
          throw new ServiceError('internal_error');
      }
    },
  };
}
