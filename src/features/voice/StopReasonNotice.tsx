import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/design-system';

import type { StopReason } from './recordAudio';

const WARNINGS_BY_STOP_REASON: Record<StopReason, string | null> = {
  user: null,
  limit: 'The recording stopped at 1 minute, so something may be missing.',
  interruption: 'The recording was interrupted, so something may be missing.',
};

/** Warns when the route's `stopReason` parameter says that the user did not end the recording. */
export function StopReasonNotice(): ReactNode {
  const { stopReason = 'user' } = useLocalSearchParams<{ stopReason?: StopReason }>();
  const warning = WARNINGS_BY_STOP_REASON[stopReason];
  return warning && <Notice tone="warning" message={warning} />;
}
