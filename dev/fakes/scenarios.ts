import { createStore, type StoreApi } from 'zustand';

/** The choices in the dev panel. "real" passes each call on to the real service. */
export const SCENARIO_OPTIONS = {
  network: ['real', 'offline'],
  analysis: [
    'real',
    'fixed reply',
    'no food',
    'timeout',
    'server error',
    'expired token',
    'no vision model',
  ],
  transcription: ['real', 'fixed reply', 'no speech', 'timeout', 'server error'],
  products: ['real', 'fixed reply', 'drink', 'prepared', 'missing carbs', 'not found', 'timeout'],
  barcode: ['real', 'in view'],
  permissions: ['real', 'refused'],
  mail: ['real', 'no account'],
} as const;

export type Scenarios = {
  [Name in keyof typeof SCENARIO_OPTIONS]: (typeof SCENARIO_OPTIONS)[Name][number];
};
export type ScenarioStore = StoreApi<Scenarios>;

export function createScenarioStore(initialScenarios: Partial<Scenarios> = {}): ScenarioStore {
  return createStore<Scenarios>(() => ({
    network: 'real',
    analysis: 'real',
    transcription: 'real',
    products: 'real',
    barcode: 'real',
    permissions: 'real',
    mail: 'real',
    ...initialScenarios,
  }));
}
