import type { AnalysisService } from '@/services/api/analysisService';
import type { NetworkMonitor } from '@/services/device/types';
import { ServiceError } from '@/services/ServiceError';
import type { Services } from '@/services/Services';

import { createFakeAnalysisService } from './fakeAnalysisService';
import type { ScenarioStore } from './scenarios';

/** Wraps `services` so that each call goes to the real or the fake service, as `scenarios` says then. */
export function applyScenarios(services: Services, scenarios: ScenarioStore): Services {
  const isOffline = (): boolean => scenarios.getState().network === 'offline';

  function selectAnalysisService(): AnalysisService {
    if (isOffline()) throw new ServiceError('unreachable');
    const { analysis } = scenarios.getState();
    return analysis === 'real' ? services.analysis : createFakeAnalysisService(analysis);
  }

  const network: NetworkMonitor = {
    isOnline: async () => !isOffline() && services.network.isOnline(),
    subscribe(listener) {
      const notifyListener = (): void => void network.isOnline().then(listener);
      const unsubscribers = [
        services.network.subscribe(notifyListener),
        scenarios.subscribe(notifyListener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };

  return {
    ...services,
    network,
    analysis: {
      analyzeText: async (text, options) => selectAnalysisService().analyzeText(text, options),
    },
  };
}
