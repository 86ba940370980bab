import type { NetworkMonitor } from '@/services/device/types';
import { ServiceError } from '@/services/ServiceError';
import type { Services } from '@/services/Services';

import { createFakeAnalysisService } from './fakeAnalysisService';
import { createFakeProductService } from './fakeProductService';
import { createFakeTranscriptionService } from './fakeTranscriptionService';
import type { ScenarioStore } from './scenarios';
import { withSimulatedBarcode } from './withSimulatedBarcode';

/** Wraps `services` so that each call goes to the real or the fake service, as `scenarios` says then. */
export function applyScenarios(services: Services, scenarios: ScenarioStore): Services {
  const isOffline = (): boolean => scenarios.getState().network === 'offline';
  const isRefused = (): boolean => scenarios.getState().permissions === 'refused';

  function selectRemoteServices(): Pick<Services, 'analysis' | 'transcription' | 'products'> {
    if (isOffline()) throw new ServiceError('unreachable');
    const { analysis, transcription, products } = scenarios.getState();
    return {
      analysis: analysis === 'real' ? services.analysis : createFakeAnalysisService(analysis),
      transcription:
        transcription === 'real'
          ? services.transcription
          : createFakeTranscriptionService(transcription),
      products: products === 'real' ? services.products : createFakeProductService(products),
    };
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
      analyzeText: async (...args) => selectRemoteServices().analysis.analyzeText(...args),
      analyzeImage: async (...args) => selectRemoteServices().analysis.analyzeImage(...args),
    },
    transcription: {
      transcribeAudio: async (...args) =>
        selectRemoteServices().transcription.transcribeAudio(...args),
    },
    products: {
      fetchProduct: async (...args) => selectRemoteServices().products.fetchProduct(...args),
    },
    permissions: {
      ...services.permissions,
      isGranted: async (name) => !isRefused() && services.permissions.isGranted(name),
      requestPermission: async (name) =>
        !isRefused() && services.permissions.requestPermission(name),
    },
    documents: {
      ...services.documents,
      isMailAvailable: async () =>
        scenarios.getState().mail === 'real' && services.documents.isMailAvailable(),
    },
    CameraPreview: withSimulatedBarcode(services.CameraPreview, scenarios),
  };
}
