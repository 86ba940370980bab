import { type ReactNode, useState } from 'react';

import { Button, Checkbox, Screen } from '@/design-system';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useSession } from '@/providers/SessionProvider';

import { BrandHeader } from './BrandHeader';
import { DisclaimerCard } from './DisclaimerCard';

export function DisclaimerScreen(): ReactNode {
  const { updatePreferences } = usePreferences();
  const { replaceSession } = useSession();
  const [isConfirmed, setIsConfirmed] = useState(false);

  async function acceptDisclaimer(): Promise<void> {
    // The iOS keychain outlives an uninstall, so a new install can find the previous session.
    await replaceSession(null);
    updatePreferences({ disclaimerAcceptedAt: new Date().toISOString() });
  }

  return (
    <Screen
      footer={
        <>
          <Checkbox
            label="I understand and will check each estimate"
            isChecked={isConfirmed}
            onChange={setIsConfirmed}
          />
          <Button label="Continue" isDisabled={!isConfirmed} onPress={acceptDisclaimer} />
        </>
      }
    >
      <BrandHeader
        title={'Carb counting,\na little lighter'}
        subtitle="Farro estimates the carbohydrate in your meals. Please read this first."
      />
      <DisclaimerCard />
    </Screen>
  );
}
