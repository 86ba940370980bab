import type { IconName, Tone } from '@/design-system';
import { STORAGE_FAILURE_MESSAGE } from '@/providers/storageFailureMessage';

/** What was sent to the server, in the user's words. */
export type RequestSubject = 'photo' | 'description' | 'recording';

export type FailureAction =
  'retry' | 'enterManually' | 'describeMeal' | 'recordAgain' | 'signIn' | 'close';

export interface RequestFailure {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  actions: [primary: FailureAction, secondary: FailureAction];
}

const TIMEOUT = { icon: 'timer-sand-complete', title: 'This took too long' } as const;

const UNREADABLE_RECORDING: Partial<RequestFailure> = {
  title: 'This recording could not be read',
  message: 'Record it again, or type what you are eating.',
  actions: ['recordAgain', 'enterManually'],
};

const UNREADABLE_PHOTO: Partial<RequestFailure> = {
  icon: 'image-broken-variant',
  title: 'This photo could not be read',
  message: 'Describe the meal in a few words instead.',
  actions: ['describeMeal', 'close'],
};

const COMMON_FAILURES: Record<string, Partial<RequestFailure>> = {
  offline: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'Analyse when back online',
    actions: ['enterManually', 'close'],
  },
  cancelled: { icon: 'pause', tone: 'neutral', title: 'Cancelled' },
  unreachable: { icon: 'cloud-off-outline', title: 'Can’t reach the server' },
  service_unavailable: { icon: 'cloud-off-outline', title: 'The server is not available' },
  timeout: TIMEOUT,
  rate_limited: { icon: 'timer-sand', tone: 'warning', title: 'Wait a minute, then try again' },
  no_items: {
    icon: 'help',
    tone: 'warning',
    title: 'Could not analyse, enter manually',
    message: 'No food was recognised. Name each food, or add the figures yourself.',
    actions: ['enterManually', 'retry'],
  },
  token_expired: {
    icon: 'lock-outline',
    tone: 'warning',
    title: 'Sign in again to analyse',
    actions: ['signIn', 'enterManually'],
  },
  account_deleted: {
    icon: 'account-off-outline',
    title: 'This account has been deleted',
    message: 'Your diary is still on this phone, and you can enter figures yourself.',
    actions: ['enterManually', 'close'],
  },
  storage_failed: { title: 'Could not save the result', message: STORAGE_FAILURE_MESSAGE },
};

const FAILURES_BY_SUBJECT: Record<RequestSubject, Record<string, Partial<RequestFailure>>> = {
  description: COMMON_FAILURES,
  photo: {
    ...COMMON_FAILURES,
    photo_analysis_timeout: TIMEOUT,
    invalid_image: UNREADABLE_PHOTO,
    payload_too_large: UNREADABLE_PHOTO,
    photo_analysis_unavailable: {
      icon: 'image-text',
      tone: 'warning',
      title: 'Photo analysis is not available',
      message: 'Describe the meal in a few words instead. Your photo stays with it.',
      actions: ['describeMeal', 'retry'],
    },
  },
  recording: {
    ...COMMON_FAILURES,
    invalid_audio: UNREADABLE_RECORDING,
    audio_too_long: { ...UNREADABLE_RECORDING, title: 'This recording is too long' },
    payload_too_large: UNREADABLE_RECORDING,
    no_speech: {
      ...UNREADABLE_RECORDING,
      icon: 'microphone-question',
      tone: 'warning',
      title: 'No speech was heard',
    },
  },
};

export function getRequestFailure(
  errorCode: string,
  subject: RequestSubject,
  expiryText: string,
): RequestFailure {
  return {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: `The server could not ${subject === 'recording' ? 'transcribe' : 'analyse'} this`,
    message: `Your ${subject} is saved as a draft on Today. It expires ${expiryText}.`,
    actions: ['retry', 'enterManually'],
    ...FAILURES_BY_SUBJECT[subject][errorCode],
  };
}
