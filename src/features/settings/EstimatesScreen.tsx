import type { ReactNode } from 'react';

import { Notice, Screen } from '@/design-system';
import { FULL_DISCLAIMER } from '@/domain/disclaimer';

import { ACCURACY_FACTS, METHOD_FACTS, PRIVACY_FACTS, SOURCE_FACTS } from './estimateFacts';
import { FactList } from './FactList';

export function EstimatesScreen(): ReactNode {
  return (
    <Screen title="Estimates and privacy">
      <FactList title="How estimates are made" facts={METHOD_FACTS} />
      <FactList title="How accurate they are" facts={ACCURACY_FACTS} />
      <Notice tone="warning" message={FULL_DISCLAIMER} />
      <FactList title="What leaves your phone" facts={PRIVACY_FACTS} />
      <FactList title="Whose data is used" facts={SOURCE_FACTS} />
    </Screen>
  );
}
