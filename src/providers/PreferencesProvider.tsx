import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';

import { ThemeProvider } from '@/design-system';

import { loadPreferences, type Preferences, storePreferences } from './preferences';
import { useServices } from './ServicesContext';
import { STORAGE_FAILURE_MESSAGE } from './storageFailureMessage';
import { useRequiredContext } from './useRequiredContext';

interface PreferencesContextValue {
  preferences: Preferences;
  /** Tells the user when `changes` cannot be stored. */
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferenceStorage, setSystemAppearance, showDialog } = useServices();
  const [preferences, setPreferences] = useState(() => loadPreferences(preferenceStorage));

  useEffect(
    () => setSystemAppearance(preferences.appearance),
    [setSystemAppearance, preferences.appearance],
  );

  const value = useMemo<PreferencesContextValue>(
    () => ({
      preferences,
      updatePreferences(changes) {
        storePreferences(preferenceStorage, changes).then(setPreferences, () =>
          showDialog('Could not save your choice', STORAGE_FAILURE_MESSAGE),
        );
      },
    }),
    [preferences, preferenceStorage, showDialog],
  );

  return (
    <PreferencesContext value={value}>
      <ThemeProvider appearance={preferences.appearance}>{children}</ThemeProvider>
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesContextValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
