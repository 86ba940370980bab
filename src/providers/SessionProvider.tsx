import { createContext, type ReactNode, useMemo, useState } from 'react';

import { useServices } from './ServicesContext';
import { loadSession, type Session, storeSession } from './session';
import { useRequiredContext } from './useRequiredContext';

interface SessionContextValue {
  session: Session | null;
  /** Stores `session` and makes it current. Null signs out on this phone. */
  replaceSession: (session: Session | null) => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { secureStorage } = useServices();
  const [session, setSession] = useState(() => loadSession(secureStorage));

  const value = useMemo<SessionContextValue>(
    () => ({
      session,
      async replaceSession(newSession) {
        await storeSession(secureStorage, newSession);
        setSession(newSession);
      },
    }),
    [session, secureStorage],
  );

  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
