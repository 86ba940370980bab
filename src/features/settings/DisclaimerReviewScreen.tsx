import type { ReactNode } from 'react';

import { Footnote, Screen } from '@/design-system';
import { formatDate } from '@/domain/dates';
import { DisclaimerCard } from '@/features/onboarding/DisclaimerCard';
import { useProfile } from '@/hooks/useProfile';

export function DisclaimerReviewScreen(): ReactNode {
  const { disclaimerAcceptedAt } = useProfile();
  return (
    <Screen title="Disclaimer">
      <DisclaimerCard />
      <Footnote>{`You accepted this on ${formatDate(disclaimerAcceptedAt)}.`}</Footnote>
    </Screen>
  );
}
