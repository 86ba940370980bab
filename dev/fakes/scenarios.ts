import { createStore, type StoreApi } from 'zustand';

/** The choices in the dev panel. "real" passes each call on to the real service. */
export const SCENARIO_OPTIONS = {
  network: ['real', 'offline'],
  analysis: ['real', 'fixed reply', 'no food', 'timeout', 'server error', 'expired token'],
} as const;

export type Scenarios = {
  [Name in keyof typeof SCENARIO_OPTIONS]: (typeof SCENARIO_OPTIONS)[Name][number];
};
export type ScenarioStore = StoreApi<Scenarios>;

export function createScenarioStore(initialScenarios: Partial<Scenarios> = {}): ScenarioStore {
  return createStore<Scenarios>(() => ({ network: 'real', analysis: 'real', ...initialScenarios }));
}
