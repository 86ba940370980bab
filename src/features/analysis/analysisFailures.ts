import type { IconName, Tone } from '@/design-system';
import { DRAFT_LIFETIME_HOURS } from '@/domain/limits';
import { STORAGE_FAILURE_MESSAGE } from '@/providers/storageFailureMessage';

export interface AnalysisFailure {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  primaryAction: 'retry' | 'enterManually' | 'signIn';
}

const DRAFT_MESSAGE = `Your meal is saved as a draft on Today for ${DRAFT_LIFETIME_HOURS} hours.`;

const DEFAULT_FAILURE: AnalysisFailure = {
  icon: 'alert-circle-outline',
  tone: 'danger',
  title: 'The server could not analyse this',
  message: DRAFT_MESSAGE,
  primaryAction: 'retry',
};

const FAILURES_BY_CODE: Record<string, Partial<AnalysisFailure>> = {
  offline: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'Analyse when back online',
    primaryAction: 'enterManually',
  },
  unreachable: { icon: 'cloud-off-outline', title: 'Can’t reach the server' },
  timeout: { icon: 'timer-sand-complete', title: 'The analysis took too long' },
  rate_limited: { icon: 'timer-sand', tone: 'warning', title: 'Wait a minute, then try again' },
  no_items: {
    icon: 'help',
    tone: 'warning',
    title: 'Could not analyse, enter manually',
    message: 'No food was recognised. Try other words, or add the figures yourself.',
    primaryAction: 'enterManually',
  },
  token_expired: {
    icon: 'lock-outline',
    tone: 'warning',
    title: 'Sign in again to analyse',
    primaryAction: 'signIn',
  },
  account_deleted: {
    icon: 'account-off-outline',
    title: 'This account has been deleted',
    message: 'Your diary is still on this phone, and you can enter figures yourself.',
    primaryAction: 'enterManually',
  },
  storage_failed: { title: 'Could not save the result', message: STORAGE_FAILURE_MESSAGE },
};

export function getAnalysisFailure(errorCode: string): AnalysisFailure {
  return { ...DEFAULT_FAILURE, ...FAILURES_BY_CODE[errorCode] };
}
